import { type Endpoint, inMegabytes, LIMITS } from '@nestwick/contract';
import compression from 'compression';
import express, { type IRouter, type RequestHandler } from 'express';
import { admit } from '../auth/admit';
import type { Context } from '../parts';
import { parseOrRefuse } from './parse';
import { rateLimiter } from './rateLimiter';
import { refuse } from './refusal';
import type { Route } from './route';

const JSON_BYTES = 100 * 1024;
// A clip, its poster and the form around them.
const FORM_BYTES = LIMITS.videoBytes + LIMITS.photoBytes + JSON_BYTES;
const FORM_TOO_LARGE = {
  field: 'file',
  message: `A photo can be at most ${inMegabytes(LIMITS.photoBytes)} MB, and a video ${inMegabytes(LIMITS.videoBytes)} MB.`,
};

/** The body's readers hold to their limits too, but answer only once all of it has arrived. */
const checkStatedLength =
  ({ form }: Endpoint): RequestHandler =>
  (request, _response, next) => {
    if (Number(request.headers['content-length']) > (form ? FORM_BYTES : JSON_BYTES)) {
      refuse('bodyTooLarge', form && FORM_TOO_LARGE);
    }
    next();
  };

// Whatever the content type says: a PATCH sent without one must not pass as "change nothing".
const readJson = express.json({ limit: JSON_BYTES, type: () => true });

// A smaller reply fits TCP's first flight, so packing it would save a weak signal no round trip.
const packLargeReplies = compression({ threshold: '14kb', level: 1 });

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
      ...(endpoint.body || endpoint.form ? [checkStatedLength(endpoint)] : []),
      ...(endpoint.body ? [readJson] : []),
      ...(endpoint.query && endpoint.response ? [packLargeReplies] : []),
      answerWith(route),
    ]);
  }
}
