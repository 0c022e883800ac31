import { endpoints } from '@nestwick/contract';
import axios from 'axios';
import { trueNow } from '@/lib/clock';
import { startLane } from '@/lib/outbox/lane';
import { ApiError } from '@/services/api/apiError';
import { call } from '@/services/api/client';
import { provideServices } from '@/services/services';
import { useOffline } from '@/stores/connection';

jest.mock('axios', () => jest.fn());
jest.useFakeTimers();
provideServices({ apiUrl: 'https://api.test' });

const hang = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

beforeEach(() => useOffline.setState(false, true));

it('counts a signal too weak to finish a request as offline, until the API answers', async () => {
  axios
    .mockImplementationOnce(hang)
    .mockResolvedValueOnce({ status: 200, headers: {}, data: { status: 'ok' } });
  const failure = call(endpoints.health, {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(12_000);
  expect([(await failure).code, useOffline.getState()]).toEqual(['unanswered', true]);

  await call(endpoints.health, {});
  expect(useOffline.getState()).toBe(false);
});

it('dates posts by the server’s clock on a phone that is an hour fast', async () => {
  const serverTime = new Date(Date.now() - 3_600_000).toUTCString();
  axios.mockResolvedValueOnce({
    status: 200,
    headers: { date: serverTime },
    data: { status: 'ok' },
  });
  await call(endpoints.health, {});

  expect(new Date(trueNow()).toUTCString()).toBe(serverTime);
});

it('lets a slow upload run for as long as it moves', async () => {
  axios.mockImplementationOnce(hang);
  const ended = jest.fn();
  call(endpoints.uploadMedia, {}, { form: new FormData() }).catch(ended);
  for (let step = 1; step <= 10; step++) {
    await jest.advanceTimersByTimeAsync(50_000);
    axios.mock.lastCall[0].onUploadProgress({ progress: step / 20 });
  }
  expect(ended).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(60_000);
  expect(ended).toHaveBeenCalled();
});

it('retries with a doubling wait, up to a minute, and no sooner than the server asks', async () => {
  const running = new AbortController();
  const tries = [];
  async function run() {
    tries.push(Date.now());
    throw new ApiError({
      status: 429,
      code: 'too_fast',
      message: '',
      retryAfterSeconds: tries.length === 2 ? 9 : undefined,
    });
  }
  startLane(() => [{ postId: 'one', run }], running.signal).work();
  await jest.advanceTimersByTimeAsync(200_000);
  running.abort();

  expect(tries.slice(1).map((time, index) => (time - tries[index]) / 1000)).toEqual([
    1, 9, 4, 8, 16, 32, 60, 60,
  ]);
});

it('lets a hide end the wait, and other posts pass an upload that keeps stalling', async () => {
  const running = new AbortController();
  const done = [];
  const task = (postId, urgent?) => ({ postId, urgent, run: async () => void done.push(postId) });
  async function stall() {
    await new Promise((resolve) => setTimeout(resolve, 60_000));
    throw new ApiError({ status: 0, code: 'unanswered', message: '' });
  }
  const tasks = [{ postId: 'clip', run: stall }, task('photo')];
  const lane = startLane(
    () => tasks.filter(({ postId }) => !done.includes(postId)),
    running.signal,
  );
  lane.work();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(done).toEqual([]);

  tasks.push(task('hide', true));
  lane.work();
  await jest.advanceTimersByTimeAsync(0);
  running.abort();
  expect(done).toEqual(['hide', 'photo']);
});
