import type { ErrorBody } from '@nestwick/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseAway } from '../database/pool';
import { Refusal } from './refusal';

const USUAL_RETRY_SECONDS = 5;

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  // Express and its body parser mark what was the request's fault with a status.
  const { status, type } = Object(error) as { status?: number; type?: string };
  if (status === 413) return new Refusal('bodyTooLarge');
  if (status === 400 || status === 415) return new Refusal(type ? 'unreadableBody' : 'invalid');

  return new Refusal(isDatabaseAway(error) ? 'unavailable' : 'serverFault');
}

export const errorHandler =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { status, code, message, field, retryAfterSeconds } = toRefusal(error);
    if (status >= 500) log.error({ err: error }, 'a request failed');
    if (response.headersSent) return void response.destroy();

    if (status === 429 || status === 503) {
      response.set('Retry-After', String(retryAfterSeconds ?? USUAL_RETRY_SECONDS));
    }
    response.status(status).json({ error: { code, message, field } } satisfies ErrorBody);
  };
