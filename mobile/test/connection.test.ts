import { endpoints } from '@nestwick/contract';
import axios from 'axios';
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
  axios.mockImplementationOnce(hang).mockResolvedValueOnce({ status: 200, data: { status: 'ok' } });
  const failure = call(endpoints.health, {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(12_000);
  expect([(await failure).code, useOffline.getState()]).toEqual(['unanswered', true]);

  await call(endpoints.health, {});
  expect(useOffline.getState()).toBe(false);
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
