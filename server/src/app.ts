import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApi, mountApi } from './http/api';
import { allJobs } from './jobs/allJobs';
import { startJobs } from './jobs/runJobs';
import { withSafeErrors } from './log';
import type { Context, Parts } from './parts';
import { startRealtime } from './realtime/startRealtime';
import { allRoutes } from './routes';

const DRAIN_MS = 20_000;

export interface Server {
  context: Context;
  httpServer: HttpServer;
  /** Starts the background jobs too. Resolves with the port, which is a free one for 0. */
  listen(port: number, host?: string): Promise<number>;
  /** Lets requests and jobs under way finish. The pool stays open: it is the caller's. */
  close(drainMs?: number): Promise<void>;
}

/** `front` holds the entry point's own handlers, which see each request before the API does. */
export async function createServer(given: Parts, front: RequestHandler[] = []): Promise<Server> {
  const parts = { ...given, log: withSafeErrors(given.log) };
  const { api, httpServer } = createApi();
  const realtime = await startRealtime(httpServer, parts);
  const context: Context = { ...parts, notifier: realtime.notifier };
  mountApi(api, context, allRoutes(context), front);
  let jobs: ReturnType<typeof startJobs> | undefined;

  return {
    context,
    httpServer,

    async listen(port, host) {
      await once(httpServer.listen(port, host), 'listening');
      jobs = startJobs(context, allJobs);
      return (httpServer.address() as AddressInfo).port;
    },

    async close(drainMs = DRAIN_MS) {
      const drained = new Promise((resolve) => httpServer.close(resolve));
      // A kept-alive connection would otherwise stay open after its last reply.
      const sweep = setInterval(() => httpServer.closeIdleConnections(), 25);
      const deadline = setTimeout(() => httpServer.closeAllConnections(), drainMs);
      await Promise.all([drained, realtime.close(), jobs?.stop()]).finally(() => {
        clearInterval(sweep);
        clearTimeout(deadline);
      });
    },
  };
}
