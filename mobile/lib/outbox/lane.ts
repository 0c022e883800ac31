import { sortBy } from 'es-toolkit/array';
import { ApiError, isUnanswered } from '@/services/api/apiError';

export interface Task {
  postId: string;
  /** It hides or deletes a post. */
  urgent?: boolean;
  run(): Promise<void>;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
/** With no signal a request fails sooner than this, and that says nothing about its post. */
const STALL_MS = 15_000;
const URGENT_HEAD_START = 3;

/** Runs one task at a time, urgent ones first, and backs off while they fail. */
export function startLane(tasks: () => Task[], stopped: AbortSignal) {
  // A post that keeps failing goes behind the others, and can't hold them up.
  const setbacks = new Map<string, number>();
  const setbacksOf = ({ postId }: Task) => setbacks.get(postId) ?? 0;
  const turnOf = (task: Task) => setbacksOf(task) - (task.urgent ? URGENT_HEAD_START : 0);
  const urgentCount = () => tasks().filter(({ urgent }) => urgent).length;
  let failuresInARow = 0;
  let running = false;
  let pause: { timer: ReturnType<typeof setTimeout>; urgentCount: number } | undefined;

  async function work() {
    if (pause && urgentCount() > pause.urgentCount) return retryNow();
    if (running || pause || stopped.aborted) return;
    const [task] = sortBy(tasks(), [turnOf]);
    if (!task) return;
    running = true;
    const startedAt = Date.now();
    try {
      await task.run();
      failuresInARow = 0;
      setbacks.delete(task.postId);
    } catch (error) {
      if (!isUnanswered(error) || Date.now() - startedAt > STALL_MS)
        setbacks.set(task.postId, setbacksOf(task) + 1);
      if (!stopped.aborted) backOff(error);
    }
    running = false;
    void work();
  }

  function backOff(error: unknown) {
    const asked = (error instanceof ApiError && error.retryAfterSeconds) || 0;
    const doubled = Math.min(FIRST_WAIT_MS * 2 ** failuresInARow++, LONGEST_WAIT_MS);
    pause = {
      timer: setTimeout(retryNow, Math.max(doubled, asked * 1000)),
      urgentCount: urgentCount(),
    };
  }

  function retryNow() {
    clearTimeout(pause?.timer);
    pause = undefined;
    void work();
  }

  stopped.addEventListener('abort', () => clearTimeout(pause?.timer));
  return { work, retryNow };
}
