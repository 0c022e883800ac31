import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { PushSender } from '../../server/src/push/pushSender';

export interface LocalPush extends PushSender {
  attach(httpServer: HttpServer): void;
  close(): void;
}

/**
 * Stands in for a push service. It logs each push, and emits it over a Socket.IO server of its own
 * at /dev/push to the device that connected with the push's token.
 */
export function localPush(log: Logger): LocalPush {
  const io = new Server({ path: '/dev/push', transports: ['websocket'], serveClient: false });
  io.on('connection', (device) => void device.join(String(device.handshake.auth.token)));

  return {
    attach: (httpServer) => void io.attach(httpServer),
    close: () => void io.engine.close(),
    register: async () => log.info('push: a device registered'),
    async send(userId, type, { token, text, ids }) {
      log.info({ userId, type }, `push: ${text}`);
      io.to(token).emit(type, { text, ids });
    },
  };
}
