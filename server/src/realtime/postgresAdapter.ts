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

/** Unheard by the adapter, which would take it for another cut. */
async function dismiss(listener?: ReturnType<typeof borrowListener>) {
  const client = await listener?.catch(() => undefined);
  client?.removeAllListeners('end').release();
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
      // A cut during LISTEN makes the adapter retry twice, and both retries would keep a client.
      listener = dismiss(listener).then(() => borrowListener(pool));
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
      await dismiss(listener);
    },
  };
}
