import type { Server } from 'node:http';
import type { Parts } from '../parts';
import type { Notifier } from './notifier';

export function startRealtime(_httpServer: Server, _parts: Parts) {
  const notifier: Notifier = { async notify() {}, disconnectSession() {}, disconnectAccount() {} };
  return { notifier, async close() {} };
}
