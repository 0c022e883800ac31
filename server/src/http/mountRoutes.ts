import express, { type IRouter, type RequestHandler } from 'express';
import { admit } from '../auth/admit';
import type { Context } from '../parts';
import { parseOrRefuse } from './parse';
import { rateLimiter } from './rateLimiter';
import type { Route } from './route';

// Whatever the content type says: a PATCH sent without one must not pass as "change nothing".
const readJson = express.json({ limit: '100kb', type: () => true });

const answerWith =
  ({ endpoint, answer }: Route): RequestHandler =>
  async (request, response) => {
    const call = {
      params: endpoint.params && parseOrRefuse(endpoint.params, request.params),
      query: endpoint.query && parseOrRefuse(endpoint.query, request.query),
      body: endpoint.body && parseOrRefuse(endpoint.body, request.body ?? {}),
      viewer: response.locals.viewer,
      request,
      response,
    };
    // `route` has already matched this answer's type to this endpoint's schemas.
    const reply = await answer(call as never);
    if (response.headersSent) return;

    response.setHeader('Cache-Control', 'no-store');
    if (endpoint.response) response.status(endpoint.creates ? 201 : 200).json(reply);
    else response.status(204).end();
  };

export function mountRoutes(router: IRouter, context: Context, routes: Route[]) {
  for (const route of routes) {
    const { endpoint } = route;
    router[endpoint.method](endpoint.path, [
      ...(endpoint.access === 'public' ? [] : [admit(context, endpoint.access)]),
      ...rateLimiter(context.rateLimits, endpoint),
      ...(endpoint.body ? [readJson] : []),
      answerWith(route),
    ]);
  }
}
