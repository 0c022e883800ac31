import { LIMITS } from '@nestwick/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { ok, refusal, useTestServer } from './support';
import { makePhoto, plainPicture, upload, uploadForm } from './support/media';
import { expectBareJpeg, postWith, sizeOf, storedFiles } from './support/mediaChecks';

const server = useTestServer();
let watcher;
beforeAll(async () => void (watcher = await server.watcher()));

const paddedTo = async (size) => Buffer.concat([await makePhoto()], size);
const download = (link) => ok(server.anonymous.get(link));

describe('an upload is refused, and leaves nothing behind,', () => {
  async function expectRefused(call, expected) {
    expect(await refusal(call)).toBe(expected);
    expect(await storedFiles(server)).toEqual([]);
    expect(await server.sql('SELECT FROM media')).toEqual([]);
  }

  test('without a session', async () => {
    await expectRefused(upload(server.anonymous, await makePhoto()), '401 signed_out');
  });

  test('from a suspended account', async () => {
    const suspended = await server.watcher();
    await server.sql(`UPDATE profile SET status = 'suspended' WHERE id = $1`, [suspended.id]);
    await expectRefused(upload(suspended, await makePhoto()), '403 suspended');
  });

  test('with no file, two files, or a form that breaks off', async () => {
    const twice = uploadForm(await makePhoto());
    twice.append('file', new Blob([await makePhoto()]), 'second');
    const broken = { 'content-type': 'multipart/form-data; boundary=x' };

    await expectRefused(watcher.post('/media', {}), '400 invalid');
    await expectRefused(watcher.post('/media', new FormData()), '400 invalid');
    await expectRefused(watcher.post('/media', twice), '400 invalid');
    await expectRefused(watcher.post('/media', '--x', broken), '400 invalid');
  });

  test.each([
    ['empty', async () => ''],
    ['SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['PNG', () => plainPicture().png().toBuffer()],
    ['AVIF', () => plainPicture(32, 32).avif().toBuffer()],
  ])('when “nest.jpg” is really %s', async (_what, make) => {
    await expectRefused(upload(watcher, await make(), { name: 'nest.jpg' }), '415 wrong_file_type');
  });

  test('when the photo is cut short', async () => {
    const photo = await makePhoto(1600, 1200);
    await expectRefused(upload(watcher, photo.subarray(0, photo.length / 2)), '415 damaged_file');
  });

  test.each([LIMITS.photoBytes + 1, LIMITS.videoBytes + 1000])('at %i bytes', async (size) => {
    const reply = upload(watcher, await paddedTo(size));
    await expectRefused(reply, '413 too_large');
    expect((await reply).body.error.message).toBe('A photo can be at most 10 MB.');
  });

  test('when a small file claims 900 megapixels', async () => {
    const photo = await makePhoto();
    const frameHeader = photo.indexOf(Buffer.of(0xff, 0xc0));
    photo.writeUInt16BE(30_000, frameHeader + 5);
    photo.writeUInt16BE(30_000, frameHeader + 7);
    await expectRefused(upload(watcher, photo), '413 too_large');
  });
});

describe('a photo', () => {
  test('can’t be used by anyone but its uploader', async () => {
    const { key } = await ok(upload(watcher, await makePhoto()));
    const stranger = await server.watcher();
    expect(await refusal(stranger.tryPost({ photoKey: key }))).toBe('400 unknown_media');
    expect(await refusal(stranger.patch('/me', { photoKey: key }))).toBe('400 unknown_media');
  });

  test('may be exactly 10 MB, under any name', async () => {
    const reply = await upload(watcher, await paddedTo(LIMITS.photoBytes), { name: '../a.exe' });
    expect(reply).toMatchObject({ status: 201, body: { kind: 'photo' } });
  });

  test('is served upright and smaller, with no place, caption, name or trailer', async () => {
    const fromCamera = await plainPicture(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { ImageDescription: 'Behind the barn' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 37/1 39/1' },
      })
      .jpeg()
      .toBuffer();
    const withTrailer = Buffer.concat([fromCamera, Buffer.from('+41.6277-083.1880/')]);
    const post = await postWith(watcher, withTrailer, { name: 'barn.jpg' });
    const photo = await server.anonymous.get(post.photoUrl);
    const thumb = await download(post.thumbUrl);

    expect(await sizeOf(photo.body)).toEqual([1920, 2560]);
    expect(await sizeOf(thumb)).toEqual([360, 480]);
    expectBareJpeg(photo.body);
    expectBareJpeg(thumb);
    expect(photo.headers['content-type']).toBe('image/jpeg');
    expect(JSON.stringify([post, photo.headers, await storedFiles(server)])).not.toContain('barn');
  });

  test('in Display P3 keeps its colours without the profile', async () => {
    const post = await postWith(
      watcher,
      await plainPicture().withIccProfile('p3').jpeg().toBuffer(),
    );
    const pixels = await sharp(await download(post.photoUrl))
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, 3)]).toEqual(
      [0x3f, 0x7f, 0xbf].map((v) => expect.closeTo(v, -1)),
    );
  });

  test('can be sent before onboarding, for the profile', async () => {
    const newcomer = await server.signIn();
    const { key } = await ok(upload(newcomer, await makePhoto(200, 200)));
    const profile = await ok(
      newcomer.post('/me', { displayName: 'Wren', ageConfirmed: true, photoKey: key }),
    );
    expect(await sizeOf(await download(profile.photoUrl))).toEqual([200, 200]);
  });
});
