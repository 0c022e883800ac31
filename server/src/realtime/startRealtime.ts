import type { Server as HttpServer } from 'node:http';
import { REFUSALS, type RefusalName } from '@nestwick/contract';
import { type DefaultEventsMap, Server } from 'socket.io';
import { findViewer } from '../auth/sessions';
import type { Viewer } from '../auth/viewer';
import type { Parts } from '../parts';
import { createNotifier } from './notifier';
import { postgresAdapter } from './postgresAdapter';
import { findEndedSessions } from './queries';
import { accountRoom, sessionRoom } from './rooms';

const SESSION_CHECK_MS = 60_000;
// Clients send nothing but their token.
const LARGEST_MESSAGE_BYTES = 4096;

function turnAway(name: RefusalName) {
  const { code, message } = REFUSALS[name];
  return Object.assign(new Error(message), { data: { code } });
}

export function startRealtime(httpServer: HttpServer, parts: Parts) {
  const betweenServers = postgresAdapter(parts, () => void dropEndedSessions());
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Viewer>(httpServer, {
    adapter: betweenServers.adapter,
    // Long polling would need each client's requests to reach the same server.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
    connectTimeout: 15_000,
  });

  /** For sessions that expire, and those whose end this server did not hear of. */
  async function dropEndedSessions(sockets = [...io.sockets.sockets.values()]) {
    if (sockets.length === 0) return;
    const sessionOf = ({ data }: { data: Viewer }) => data.tokenHash.toString('hex');
    try {
      const ended = await findEndedSessions(parts.pool, sockets.map(sessionOf), parts.now());
      for (const socket of sockets) if (ended.has(sessionOf(socket))) socket.disconnect(true);
    } catch (err) {
      parts.log.warn({ err }, 'could not check the sockets’ sessions');
    }
  }

  io.use(async (socket, next) => {
    try {
      const token: unknown = socket.handshake.auth.token;
      const viewer = typeof token === 'string' && (await findViewer(parts, token));
      if (!viewer) return next(turnAway('signedOut'));
      if (viewer.status === 'suspended') return next(turnAway('suspended'));
      socket.data = viewer;
      next();
    } catch (err) {
      parts.log.warn({ err }, 'could not admit a socket');
      next(turnAway('unavailable'));
    }
  });

  io.on('connection', (socket) => {
    void socket.join([accountRoom(socket.data.id), sessionRoom(socket.data.tokenHash)]);
    // The session may have ended between its check and the joining of its room.
    void dropEndedSessions([socket]);
  });

  const sessionCheck = setInterval(() => void dropEndedSessions(), SESSION_CHECK_MS);

  return {
    notifier: createNotifier(io, parts),
    async close() {
      clearInterval(sessionCheck);
      await io.close();
      await betweenServers.close();
    },
  };
}
