import type { RealtimeEvents } from '@nestwick/contract';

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
