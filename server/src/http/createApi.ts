import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../parts';
import { errorHandler } from './errorHandler';
import { mountRoutes } from './mountRoutes';
import { refuse } from './refusal';
import { requestLog } from './requestLog';
import type { Route } from './route';

export function createApi(context: Context, routes: Route[], front: RequestHandler[]) {
  const api = express();
  api.set('trust proxy', context.proxyHops);
  // Replies are never stored, so hashing them would be wasted.
  api.set('etag', false);

  api.use(
    requestLog(context.log),
    // Nothing here answers to a cookie, so a page gains nothing by embedding it.
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    ...front,
  );
  mountRoutes(api, context, routes);
  api.use(() => refuse('noSuchRoute'));
  api.use(errorHandler(context.log));
  return api;
}
