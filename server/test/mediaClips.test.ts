import { LIMITS } from '@nestwick/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { ok, refusal, useTestServer } from './support';
import { makeClip, makePhoto, upload } from './support/media';
import {
  describeClip,
  expectBareFastStartMp4,
  postWith,
  sizeOf,
  storedFiles,
} from './support/mediaChecks';

const server = useTestServer();
let watcher;
beforeAll(async () => void (watcher = await server.watcher({ premium: true })));

const download = (link) => ok(server.anonymous.get(link));
const servedClip = async (clip, extras?) =>
  describeClip(await download((await postWith(watcher, clip, extras)).videoUrl));

describe('a clip is refused', () => {
  test('from a free account, whatever it is called', async () => {
    const reply = upload(await server.watcher(), await makeClip(), { name: 'photo.jpg' });
    expect(await refusal(reply)).toBe('402 premium_required');
    expect(await storedFiles(server)).toEqual([]);
  });

  test('over 60 MB, with advice', async () => {
    const heavy = Buffer.concat([await makeClip()], LIMITS.videoBytes + 1);
    const { status, body } = await upload(watcher, heavy, { poster: await makePhoto() });
    expect(status).toBe(413);
    expect(body.error.message).toMatch(/at most 60 MB\. Shorten it/);
  });

  test.each([false, 'in-memory'])('when its end is missing (fast start: %s)', async (fastStart) => {
    const clip = await makeClip({ seconds: 10, fastStart });
    expect(await refusal(upload(watcher, clip.subarray(0, clip.length * 0.7)))).toBe(
      '415 damaged_file',
    );
  });

  test.each([-1, 'soon', '', 46])('when it should start at “%s” of 45 s', async (trimStart) => {
    const reply = await upload(watcher, await makeClip({ seconds: 45 }), { trimStart });
    expect(reply).toMatchObject({ status: 400, body: { error: { field: 'trimStart' } } });
  });

  test('when the nearest cut would miss the chosen moment', async () => {
    const oneKeyFrame = await makeClip({ seconds: 80, keyFrameSeconds: 80 });
    const { body } = await upload(watcher, oneKeyFrame, { trimStart: 40 });
    expect(body.error.message).toMatch(/can’t be cut near that moment/);
  });

  test('when its poster is no photo', async () => {
    const clip = await makeClip();
    for (const poster of [clip, (await makePhoto()).subarray(0, 40)]) {
      const reply = await upload(watcher, clip, { poster });
      expect(reply).toMatchObject({ status: 415, body: { error: { field: 'poster' } } });
    }
    expect(await storedFiles(server)).toEqual([]);
  });

  test('or accepted, and never a server fault, wherever its header is damaged', async () => {
    const clip = await makeClip({ seconds: 2, fastStart: 'in-memory' });
    const damage = fc.array(fc.tuple(fc.nat(clip.indexOf('mdat')), fc.nat(255)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const damaged = Buffer.from(clip);
        for (const [at, value] of changes) damaged[at] = value;
        expect([201, 415]).toContain((await upload(watcher, damaged)).status);
      }),
      { seed: 7, numRuns: 40, endOnFailure: true },
    );
  });
});

describe('a clip', () => {
  test('keeps its sound and rotation, and loses its place and names', async () => {
    const clip = await makeClip({
      tags: { title: 'Barn owls', raw: { '©xyz': '+41.6277-083.1880/' } },
      track: { rotation: 90, name: 'Barn owls' },
    });
    const mp4 = await download((await postWith(watcher, clip)).videoUrl);

    expect(clip.includes('+41.6277')).toBe(true);
    expectBareFastStartMp4(mp4);
    expect(mp4.includes('Barn owls')).toBe(false);
    expect(await describeClip(mp4)).toEqual(await describeClip(clip));
  });

  test.each([64, 263, 700])('loses a place in a %i-byte note inside its frames', async (size) => {
    const clip = await makeClip({ seconds: 1, padBytes: 8 * size });
    const filler = Buffer.of(0, size >> 8, size - 4, 12, 0xff);
    for (let at; (at = clip.indexOf(filler)) > 0;) clip.write('\x06\x05GPS 30.266962', at + 3);
    const mp4 = await download((await postWith(watcher, clip)).videoUrl);

    expect(clip.includes('30.266962')).toBe(true);
    expect(mp4.includes('30.266962')).toBe(false);
  });

  test('may be silent', async () => {
    expect((await servedClip(await makeClip({ sound: false }))).tracks).toEqual(['video']);
  });

  test('of 45 s becomes 30 s, with sound', async () => {
    const post = await postWith(watcher, await makeClip({ seconds: 45 }));
    expect(post.videoSeconds).toBe(30);
    expect(await describeClip(await download(post.videoUrl))).toMatchObject({
      seconds: 30,
      soundSeconds: expect.closeTo(30, 1),
    });
  });

  test('is cut at the key frame before the chosen moment, so that none of it is lost', async () => {
    const clip = await makeClip({ seconds: 45, keyFrameSeconds: 8 });
    expect((await servedClip(clip, { trimStart: 23.5 })).seconds).toBe(45 - 16);
  });

  test('a few frames over 30 s stays whole', async () => {
    const post = await postWith(watcher, await makeClip({ seconds: 30.25 }));
    expect(post.videoSeconds).toBe(30);
    expect((await describeClip(await download(post.videoUrl))).seconds).toBe(30.25);
  });

  test('loses an ending that was trimmed away on the phone', async () => {
    const clip = await makeClip({ seconds: 10 });
    const header = clip.lastIndexOf('mvhd');
    clip.writeUInt32BE(4 * clip.readUInt32BE(header + 16), header + 20);
    expect((await servedClip(clip)).seconds).toBe(4);
  });

  test('lends its poster to a post with no photo', async () => {
    const post = await postWith(watcher, await makeClip(), { poster: await makePhoto(1280, 720) });
    expect(post.photoUrl).toBeNull();
    expect(await sizeOf(await download(post.posterUrl))).toEqual([1280, 720]);
    expect(await sizeOf(await download(post.thumbUrl))).toEqual([480, 270]);
  });

  test('is served by range', async () => {
    const { videoUrl } = await postWith(watcher, await makeClip());
    const whole = await download(videoUrl);
    const range = (bytes) => server.anonymous.get(videoUrl, { range: `bytes=${bytes}` });

    expect(await range(`${whole.length}-`)).toMatchObject({
      status: 416,
      headers: { 'content-range': `bytes */${whole.length}` },
    });
    expect(await range('100-199')).toMatchObject({
      status: 206,
      headers: { 'content-type': 'video/mp4', 'content-range': `bytes 100-199/${whole.length}` },
      body: whole.subarray(100, 200),
    });
  });
});
