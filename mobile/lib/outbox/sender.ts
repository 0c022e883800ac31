import { sortBy } from 'es-toolkit/array';
import { debounce } from 'es-toolkit/function';
import { type Queued, useOutbox } from '@/stores/outbox';
import { startLane, type Task } from './lane';
import { nextUpload } from './plan';
import { handleFailure } from './refusals';
import type { SenderHooks, Sending } from './sending';
import { uploadNextFile } from './upload';
import { nextWrite } from './writes';

/**
 * Sends the signed-in account's queue until stopped. Files and posts go in lanes of their own, so
 * that hiding or deleting a post never waits behind a video.
 */
export function startSender(hooks: SenderHooks) {
  const running = new AbortController();
  const sending: Sending = { ...hooks, signal: running.signal };

  const oldestFirst = () => sortBy(Object.values(useOutbox.getState()), ['queuedAt']);
  const task = (queued: Queued, step: typeof uploadNextFile): Task => ({
    postId: queued.base.id,
    run: () =>
      step(queued, sending).catch((error: unknown) => handleFailure(error, queued, sending)),
  });

  const uploads = () =>
    oldestFirst()
      .filter(nextUpload)
      .map((queued) => task(queued, uploadNextFile));
  const writes = () =>
    oldestFirst().flatMap((queued) => {
      const next = nextWrite(queued);
      return next ? { ...task(queued, next.write), urgent: next.urgent } : [];
    });

  const lanes = [writes, uploads].map((tasks) => startLane(tasks, running.signal));
  const work = () => lanes.forEach((lane) => lane.work());
  // In a task of its own, so that a save shows before its upload is put together.
  const unsubscribe = useOutbox.subscribe(debounce(work, 0, { signal: running.signal }));
  work();

  return {
    retryNow: () => lanes.forEach((lane) => lane.retryNow()),
    stop() {
      unsubscribe();
      running.abort();
    },
  };
}
