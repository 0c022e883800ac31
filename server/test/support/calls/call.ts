import { type Endpoint, endpoints, errorBodySchema, REFUSALS } from '@nestwick/contract';
import { expect } from 'vitest';
import { z } from 'zod';

/** A request in the contract's own terms. */
export interface Call {
  headers: Record<string, string>;
  params?;
  query?;
  body?;
  form?;
}

const PARTS = ['params', 'query', 'body', 'form'] as const;
const KNOWN_REFUSALS = Object.values(REFUSALS).map(({ status, code }) => `${status} ${code}`);

/** Every field that the endpoint takes, with its JSON Schema. */
export const fieldsOf = (endpoint: Endpoint) =>
  PARTS.filter((part) => endpoint[part]).flatMap((part) =>
    Object.entries(z.toJSONSchema(endpoint[part], { io: 'input' }).properties).map(
      ([name, schema]) => ({ part, name, schema }),
    ),
  );

export const withField = (call: Call, { part, name, value }): Call => ({
  ...call,
  [part]: { ...call[part], [name]: value },
});

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

/** A list becomes a repeated name, as in `kind=nest&kind=sighting`. */
function fill(target: URLSearchParams | FormData, fields = {}) {
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      if (value !== undefined) target.append(name, value instanceof Blob ? value : asText(value));
    }
  }
  return target;
}

export function send(server, { method, path }: Endpoint, call: Call) {
  // A segment that is empty or all dots would name another route.
  const segment = (_, name) =>
    encodeURIComponent(asText(call.params[name]).toWellFormed()).replace(/^\.*$/, '-');
  return server.anonymous.send(
    method.toUpperCase(),
    `${path.replace(/:(\w+)/g, segment)}?${fill(new URLSearchParams(), call.query)}`,
    call.form ? fill(new FormData(), call.form) : call.body,
    call.headers,
  );
}

export function successStatusOf(endpoint: Endpoint) {
  if (endpoint.creates) return 201;
  return endpoint.response || endpoint === endpoints.getMedia ? 200 : 204;
}

/** Parsing drops what a schema doesn't name, so a reply with a field too many fails too. */
export function expectReplyFits(endpoint: Endpoint, { status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) {
    expect(body).toEqual(errorBodySchema.parse(body));
    expect(KNOWN_REFUSALS).toContain(`${status} ${body.error.code}`);
    return;
  }
  expect(status).toBe(successStatusOf(endpoint));
  if (endpoint.response) expect(body).toEqual(endpoint.response.parse(body));
}
