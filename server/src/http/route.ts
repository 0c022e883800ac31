import type { Endpoint, ReceivedBy, ReplyOf } from '@nestwick/contract';
import type { Request, Response } from 'express';
import type { Viewer } from '../auth/viewer';

type Call<E extends Endpoint> = ReceivedBy<E> & {
  viewer: E['access'] extends 'public' ? undefined : Viewer;
  request: Request;
  response: Response;
};

export interface Route {
  endpoint: Endpoint;
  answer: (call: never) => Promise<unknown>;
}

/** `answer` runs once access, rate limit and the endpoint's schemas have passed. */
export const route = <E extends Endpoint>(
  endpoint: E,
  answer: (call: Call<E>) => ReplyOf<E> extends undefined ? Promise<void> : Promise<ReplyOf<E>>,
): Route => ({ endpoint, answer });
