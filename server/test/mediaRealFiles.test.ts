import { existsSync, readFileSync } from 'node:fs';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { ok, refusal, useTestServer } from './support';
import { upload } from './support/media';
import {
  describeClip,
  expectBareFastStartMp4,
  expectBareJpeg,
  postWith,
  sizeOf,
} from './support/mediaChecks';

const folder = new URL('../../../shared/media/', import.meta.url);
const isPresent = existsSync(folder);
const read = (name) => readFileSync(new URL(name, folder));
const samples = Object.entries(isPresent ? JSON.parse(read('expected.json')) : {});
const samplesOf = (kind) => samples.filter(([, facts]) => facts.kind === kind);

describe.skipIf(!isPresent)('files from real cameras (skipped without ../shared/media)', () => {
  const server = useTestServer();
  const served = {};
  let watcher;
  beforeAll(async () => void (watcher = await server.watcher({ premium: true })));

  const postOf = (name) => (served[name] ??= postWith(watcher, read(name)));
  const download = async (name, link) => ok(server.anonymous.get((await postOf(name))[link]));

  test('half of a HEIC is refused', async () => {
    const half = read('iphone7-gps.heic').subarray(0, 400_000);
    expect(await refusal(upload(watcher, half))).toBe('415 damaged_file');
  });

  test.each(samplesOf('photo'))('%s comes out upright and bare', async (name, facts) => {
    for (const link of ['photoUrl', 'thumbUrl']) {
      const jpeg = await download(name, link);
      const [width, height] = await sizeOf(jpeg);
      expect(width / height).toBeCloseTo(facts.width / facts.height, 2);
      expect((await sharp(jpeg).metadata()).space).toBe('srgb');
      expectBareJpeg(jpeg);
    }
  });

  test('an iPhone’s Display P3 colours are not washed out', async () => {
    const name = 'iphone15-p3-rotated-gps.heic';
    const { data, width, height } = await decodeHeic({ buffer: read(name) });
    async function greenness(picture) {
      const [, green, blue] = await picture.removeAlpha().resize(1, 1).raw().toBuffer();
      return green - blue;
    }
    const unconverted = await greenness(sharp(data, { raw: { width, height, channels: 4 } }));
    const converted = await greenness(sharp(await download(name, 'photoUrl')));
    expect(converted / unconverted).toBeGreaterThan(1.1);
  });

  test.each([2, 3, 5, 6, 8])('orientation %i shows the same scene as 1', async (orientation) => {
    const sketch = async (number) =>
      sharp(await download(`orientation-${number}.jpg`, 'thumbUrl'))
        .resize(12, 8)
        .raw()
        .toBuffer();
    const [upright, turned] = [await sketch(1), await sketch(orientation)];
    const difference = upright.reduce((sum, value, at) => sum + Math.abs(value - turned[at]), 0);
    expect(difference / upright.length).toBeLessThan(3);
  });

  test.each(samplesOf('video'))(
    '%s keeps sound and rotation, and no place',
    async (name, facts) => {
      const mp4 = await download(name, 'videoUrl');
      const seconds = facts.durationSeconds > 31 ? 30 : facts.durationSeconds;
      expect(await describeClip(mp4)).toEqual({
        tracks: ['audio', 'video'],
        width: facts.width,
        height: facts.height,
        seconds: expect.closeTo(seconds, 1),
        soundSeconds: expect.closeTo(seconds, 1),
      });
      expect((await postOf(name)).videoSeconds).toBe(Math.round(seconds));
      expectBareFastStartMp4(mp4);
    },
  );
});
