import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

const MARK = 'test:mark';

/** A connected socket that records its events. Rejects with the refusal's code. */
export async function openSocket(url, auth, options = {}) {
  const socket = io(url, {
    auth,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, event) => events.push({ name, ...event }));
  await new Promise((resolve, reject) => {
    socket.on('connect', resolve);
    socket.on('connect_error', (error) => reject(new Error(error.data?.code ?? error.message)));
  });
  return { socket, events };
}

/** The watcher's socket. `heard()` gives the events since it was last called, none on their way. */
export async function listen(server, watcher) {
  const { socket, events } = await openSocket(server.url, { token: watcher.token });

  async function heard() {
    // Events keep their order, so all earlier ones are in once this mark is.
    const mark = randomUUID();
    await server.context.notifier.notify(watcher.id, null, MARK, { mark });
    await expect.poll(() => events, SOON).toContainEqual({ name: MARK, mark });
    return events.splice(0).filter(({ name }) => name !== MARK);
  }

  return { socket, events, heard };
}

/** Options for `expect.poll`. */
export const SOON = { interval: 10, timeout: 20_000 };
