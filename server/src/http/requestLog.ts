import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the address: that can hold coordinates or a signature. */
export const requestLog =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.once('close', () =>
      log.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          ms: Math.round(performance.now() - startedAt),
        },
        response.writableFinished ? 'request' : 'request cut short',
      ),
    );
    next();
  };
