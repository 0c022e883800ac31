import { ApiError } from '@/services/api/apiError';

export interface Task {
  postId: string;
  run(): Promise<void>;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Runs one task at a time, the first that `tasks` offers, and backs off while they fail. */
export function startLane(tasks: () => Task[], stopped: AbortSignal) {
  // A post that makes the server fail goes behind the others, and can't hold them up.
  const serverFaults = new Map<string, number>();
  const faultsOf = ({ postId }: Task) => serverFaults.get(postId) ?? 0;
  let failuresInARow = 0;
  let running = false;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function work() {
    if (running || pause || stopped.aborted) return;
    const [task] = tasks().sort((a, b) => faultsOf(a) - faultsOf(b));
    if (!task) return;
    running = true;
    try {
      await task.run();
      failuresInARow = 0;
      serverFaults.delete(task.postId);
    } catch (error) {
      const { code, retryAfterSeconds = 0 } = error instanceof ApiError ? error : {};
      if (code === 'server_fault') serverFaults.set(task.postId, faultsOf(task) + 1);
      const backoff = Math.min(FIRST_WAIT_MS * 2 ** failuresInARow++, LONGEST_WAIT_MS);
      if (!stopped.aborted)
        pause = setTimeout(retryNow, Math.max(backoff, retryAfterSeconds * 1000));
    }
    running = false;
    void work();
  }

  function retryNow() {
    clearTimeout(pause);
    pause = undefined;
    void work();
  }

  stopped.addEventListener('abort', () => clearTimeout(pause));
  return { work, retryNow };
}
