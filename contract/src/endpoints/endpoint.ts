import type { z } from 'zod';

/**
 * Who may call, from the widest to the narrowest:
 * - `public`: anyone.
 * - `session`: anyone signed in, also before onboarding or while suspended.
 * - `member`: anyone onboarded, also while suspended.
 * - `active`: onboarded and not suspended.
 * - `moderator`: active, with the moderator role.
 */
export type Access = 'public' | 'session' | 'member' | 'active' | 'moderator';

export interface Endpoint {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A multipart body, which its route reads as a stream. */
  form?: z.ZodType;
  /** Without one, success is 204. */
  response?: z.ZodType;
  /** Success is 201. */
  creates?: true;
}

type Part = 'params' | 'query' | 'body';

export type SentTo<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
export type ReceivedBy<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = E extends { response: infer Schema }
  ? z.output<Schema>
  : undefined;

/** The endpoint's path, with each `:name` filled in. */
export const pathOf = ({ path }: Endpoint, params: unknown) =>
  path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, string>)[name])),
  );

export const defineEndpoints = <const Group extends Record<string, Endpoint>>(group: Group) =>
  group;
