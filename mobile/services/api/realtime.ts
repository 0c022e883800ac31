import type { RealtimeEvents } from '@nestwick/contract';
import { io } from 'socket.io-client';
import { onBackOnline } from '@/stores/connection';
import { services } from '../services';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export interface RealtimeListener {
  events: RealtimeEvents;
  /** `afterGap` when an earlier connection or attempt failed, so that events may have been missed. */
  onConnect(afterGap: boolean): void;
  /** The server closed or refused the socket, as it does for an ended session or a suspension. */
  onTurnedAway(): void;
}

/** Stays connected, with backoff, until the returned function is called. */
export function connectRealtime(token: string, listener: RealtimeListener) {
  const { origin, pathname } = new URL(`${services().apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: FIRST_WAIT_MS,
    reconnectionDelayMax: LONGEST_WAIT_MS,
  });
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onFailure() {
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    // Socket.IO tries again by itself, unless it was the server that said no.
    if (socket.active) return;
    clearTimeout(retry);
    retry = setTimeout(() => {
      listener.onTurnedAway();
      socket.connect();
    }, wait);
  }

  for (const [name, handle] of Object.entries(listener.events)) socket.on(name, handle);
  socket.on('disconnect', onFailure).on('connect_error', onFailure);
  socket.on('connect', () => {
    listener.onConnect(failures > 0);
    failures = 0;
  });
  const stopHurrying = onBackOnline(() => socket.connected || socket.disconnect().connect());

  return () => {
    stopHurrying();
    socket.off().disconnect();
    clearTimeout(retry);
  };
}
