import type { Logger } from 'pino';
import type { PushSender } from '../../server/src/push/pushSender';

export const localPush = (log: Logger): PushSender => ({
  register: async () => log.info('push token registered'),
  send: async (userId, type) => log.info({ userId, type }, 'push'),
});
