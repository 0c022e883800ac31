import type { RealtimeEvents } from '@nestwick/contract';
import type { Server } from 'socket.io';
import type { Parts } from '../parts';
import { isPushType, pushText } from '../push/pushText';
import { findRecipient } from './queries';
import { accountRoom, sessionRoom } from './rooms';

export interface Notifier {
  /** Never rejects: the action that it tells of has already happened. */
  notify<Name extends keyof RealtimeEvents>(
    recipientId: string,
    actorId: string | null,
    name: Name,
    event: Parameters<RealtimeEvents[Name]>[0],
  ): Promise<void>;
  disconnectSession(tokenHash: Buffer): void;
  disconnectAccount(profileId: string): void;
}

export const createNotifier = (io: Server, { pool, push, log }: Parts): Notifier => ({
  async notify(recipientId, actorId, name, event) {
    if (recipientId === actorId) return;
    const logFailure = (err: unknown) => log.warn({ err, event: name }, 'could not notify');

    const recipient = await findRecipient(pool, recipientId, actorId).catch(logFailure);
    if (!recipient) return;
    io.to(accountRoom(recipientId)).emit<string>(name, event);

    const { pushToken: token, actorName } = recipient;
    if (!token || !actorName || !isPushType(name)) return;
    // Not awaited: a slow push service must not hold up the reply.
    push
      ?.send(recipientId, name, { token, text: pushText(name, actorName), ids: { ...event } })
      .catch(logFailure);
  },

  disconnectSession: (tokenHash) => io.in(sessionRoom(tokenHash)).disconnectSockets(true),
  disconnectAccount: (profileId) => io.in(accountRoom(profileId)).disconnectSockets(true),
});
