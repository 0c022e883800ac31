import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Parts } from '../parts';

/**
 * The adapter holds one client to LISTEN on. Left alone, it never returns that client once its
 * connection is cut, which in time empties the pool, and at close it returns it still listening.
 */
async function borrowListener(pool: Pool) {
  const client = await pool.connect();
  const release = client.release;
  let returned = false;
  client.release = () => {
    if (!returned) release(true);
    returned = true;
  };
  client.once('end', client.release);
  return client;
}

/** Carries events between servers. `onListen` runs at each connection, so also after a gap. */
export function postgresAdapter({ pool, log }: Parts, onListen: () => void) {
  let listener: ReturnType<typeof borrowListener> | undefined;
  let closed = false;

  const adapterPool = {
    query: pool.query.bind(pool),
    async connect() {
      // An attempt under way at close ends in a retry, and a refusal would only bring another.
      if (closed) return new Promise<never>(() => {});
      listener = borrowListener(pool);
      const client = await listener;
      onListen();
      return client;
    },
  };

  return {
    adapter: createAdapter(adapterPool as unknown as Pool, {
      errorHandler(err) {
        if (!closed) log.warn({ err }, 'could not pass an event to other servers');
      },
    }),
    async close() {
      closed = true;
      (await listener?.catch(() => undefined))?.release();
    },
  };
}
