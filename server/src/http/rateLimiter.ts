import { type Endpoint, endpoints } from '@nestwick/contract';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { RateLimits } from './rateLimits';
import { Refusal } from './refusal';

const endpointNames = Object.keys(endpoints) as (keyof typeof endpoints)[];

/** No handler where the endpoint has no limit. Each server keeps its own counts. */
export function rateLimiter(limits: RateLimits, endpoint: Endpoint): RequestHandler[] {
  const name = endpointNames.find((candidate) => endpoints[candidate] === endpoint);
  const limit = name && limits[name];
  if (!limit) return [];

  return [
    rateLimit({
      limit: limit.calls,
      windowMs: limit.minutes * 60_000,
      standardHeaders: true,
      legacyHeaders: false,
      keyGenerator: (request, response) =>
        response.locals.viewer?.id ?? ipKeyGenerator(request.ip ?? ''),
      handler: (_request, response, next) => {
        const retryAfterSeconds = Math.max(1, Number(response.get('Retry-After')));
        next(new Refusal('tooFast', { retryAfterSeconds }));
      },
    }),
  ];
}
