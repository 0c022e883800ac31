import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../parts';
import { errorHandler } from './errorHandler';
import { mountRoutes } from './mountRoutes';
import { refuse } from './refusal';
import { requestLog } from './requestLog';
import type { Route } from './route';

/** An Express app with no routes yet, and the HTTP server that feeds it. */
export function createApi() {
  const api = express();

  // Express swaps in its own prototype on each request and response, and V8 then runs all of
  // Node's HTTP code at under half speed. Made with that prototype, they need no swap.
  class Request extends IncomingMessage {}
  class Response<Cause extends IncomingMessage> extends ServerResponse<Cause> {}
  api.request = Object.setPrototypeOf(Request.prototype, api.request);
  api.response = Object.setPrototypeOf(Response.prototype, api.response);

  const httpServer = createServer(
    {
      IncomingMessage: Request,
      ServerResponse: Response,
      // A 60 MB clip over a weak signal outlasts Node's five minutes.
      requestTimeout: 30 * 60_000,
      // Proxies reuse a connection for a minute.
      keepAliveTimeout: 65_000,
    },
    api,
  );
  return { api, httpServer };
}

export function mountApi(api: Express, context: Context, routes: Route[], front: RequestHandler[]) {
  api.set('trust proxy', context.proxyHops);
  api.disable('x-powered-by');
  // Replies are never stored, so hashing them would be wasted.
  api.disable('etag');

  api.use(
    requestLog(context.log),
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
      // Nothing here answers to a cookie, so a page gains nothing by embedding it.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
    ...front,
  );
  mountRoutes(api, context, routes);
  api.use(() => refuse('noSuchRoute'));
  api.use(errorHandler(context.log));
}
