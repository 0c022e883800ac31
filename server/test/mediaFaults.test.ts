import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';
import * as scratch from '../src/media/scratch';
import * as workers from '../src/media/workers';
import { ok, refusal, startTestServer, useTestServer } from './support';
import { makePhoto, upload } from './support/media';
import { storedFiles } from './support/mediaChecks';

const server = useTestServer();
const opened = vi.spyOn(scratch, 'openScratchFile');
let watcher;
beforeAll(async () => void (watcher = await server.watcher()));

async function expectNothingLeft() {
  await expect
    .poll(() => opened.mock.settledResults.filter(({ value }) => value.fd > 0))
    .toEqual([]);
  expect(await storedFiles(server)).toEqual([]);
  expect(await server.sql('SELECT FROM media')).toEqual([]);
}

const startUpload = () =>
  request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${watcher.token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
  });

test('an upload that announces 500 MB is refused before it is sent', async () => {
  const huge = startUpload().setHeader('content-length', 500e6);
  huge.flushHeaders();
  const [reply] = await once(huge, 'response');
  huge.destroy();
  expect(reply.statusCode).toBe(413);
});

test('an upload has no name on disk while it arrives, and is freed when cut halfway', async () => {
  const cut = startUpload();
  const hungUp = new Promise((resolve) => cut.on('error', resolve));
  cut.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  cut.write(Buffer.concat([await makePhoto()], 500_000));
  await expect
    .poll(async () => (await opened.mock.settledResults[0].value.stat()).size, { timeout: 20_000 })
    .toBe(500_000);

  // All that a server killed at this moment would leave.
  expect(await storedFiles(server)).toEqual([]);

  cut.destroy();
  await hungUp;
  await expectNothingLeft();
});

test('a disk that is full as an upload arrives gives a refusal to retry later', async () => {
  const full = new Error('ENOSPC: no space left on device, open');
  opened.mockRejectedValueOnce(Object.assign(full, { syscall: 'open' }));
  const photo = Buffer.concat([await makePhoto()], 3_000_000);
  expect(await refusal(upload(watcher, photo))).toBe('507 storage_full');
  await expectNothingLeft();
});

test('a disk that fills between photo and thumbnail keeps neither', async ({ onTestFinished }) => {
  const workerFile = new URL('./support/fullDiskWorker.js', import.meta.url);
  const media = { ...server.context.media, workerFile };
  const cramped = await startTestServer({ media }, server.scratch);
  onTestFinished(() => cramped.close());

  expect(await refusal(upload(cramped.as(watcher.token), await makePhoto()))).toBe(
    '507 storage_full',
  );
  await expectNothingLeft();
});

test('an account that is deleted while its upload converts leaves no file', async () => {
  const leaving = await server.watcher();
  const { convertInWorker } = workers;
  vi.spyOn(workers, 'convertInWorker').mockImplementationOnce(async (...task) => {
    await ok(leaving.delete('/me'));
    await server.runJob('media-clean-up');
    return convertInWorker(...task);
  });
  expect(await refusal(upload(leaving, await makePhoto()))).toBe('401 signed_out');
  await expectNothingLeft();
});

test('clean-up removes the empty file of a server killed as an upload began', async () => {
  const incoming = join(server.context.media.directory, 'incoming');
  await writeFile(join(incoming, 'left-behind'), '');
  await server.runJob('media-clean-up');
  expect(await readdir(incoming)).toEqual([]);
});

test('while the waiting line is full an upload is told to come back, and then gets in', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const line = Array.from({ length: workers.MOST_WAITING }, () => workers.inLine(() => held));
  expect(await upload(watcher, await makePhoto())).toMatchObject({
    status: 429,
    headers: { 'retry-after': '10' },
  });

  release();
  await Promise.all(line);
  await ok(upload(watcher, await makePhoto()));
});
