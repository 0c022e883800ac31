import cors from 'cors';
import { createServer } from '../../server/src/app';
import { migrate } from '../../server/src/database/migrate';
import { ensureDatabase } from './database';
import { devRoutes } from './devRoutes';
import type { DevServerOptions } from './options';
import { createDevParts } from './parts';
import { explainDatabaseFailure, SetupProblem } from './setupProblem';

const LOOPBACK = '127.0.0.1';

const allowThePreview = cors({
  origin: /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  exposedHeaders: ['Retry-After', 'Date'],
  maxAge: 7200,
});

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Creates and migrates the database, then starts the real server with stand-ins handed in. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, port: wantedPort = 0, host = LOOPBACK } = options;
  await ensureDatabase(databaseUrl).catch(explainDatabaseFailure);
  await migrate(databaseUrl);

  let port = wantedPort;
  const serverUrl = () => `http://${host === '0.0.0.0' ? LOOPBACK : host}:${port}`;
  const { parts, issuer, store, push } = await createDevParts(options, serverUrl);
  const server = await createServer(parts, [
    allowThePreview,
    devRoutes(parts.pool, issuer),
    store.router,
  ]);
  push.attach(server.httpServer);

  async function close(drainMs = 1000) {
    push.close();
    await server.close(drainMs);
    await store.close();
    if (!options.parts?.pool) await parts.pool.end();
  }

  try {
    if (options.seed) {
      const { seedDemo } = await import('../demo/seedDemo');
      await seedDemo(server.context);
    }
    port = await server.listen(wantedPort, host);
  } catch (error) {
    await close();
    throw (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
      ? new SetupProblem(`Port ${wantedPort} is in use. Stop what uses it, or set PORT.`)
      : error;
  }

  return { url: serverUrl(), port, context: server.context, issuer, store, close };
}
