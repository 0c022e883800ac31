export type PushType = 'bond:request' | 'bond:accepted' | 'comment:new';

export interface PushPayload {
  /** The device token that this watcher last registered. */
  token: string;
  text: string;
  ids: Record<string, string>;
}

export interface PushSender {
  register(token: string): Promise<void>;
  send(userId: string, type: PushType, payload: PushPayload): Promise<void>;
}
