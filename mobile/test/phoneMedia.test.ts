import { LIMITS } from '@nestwick/contract';
import { File, Paths } from 'expo-file-system';
import * as system from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { recoverPicture, useOpenEdit } from '@/lib/posts/interruptedEdit';
import { phoneFiles } from '@/services/device/phoneFiles';
import { phoneMediaPicker } from '@/services/device/phoneMediaPicker';
import { provideServices } from '@/services/services';
import { openDrafts, useDrafts } from '@/stores/drafts';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

// Every file decodes as a 3000 by 4000 picture, and a saved one holds its format and width.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  const release = () => {};
  const context = (picture) => ({
    release,
    resize: ({ width }) => context({ width }),
    renderAsync: async () => ({
      ...picture,
      release,
      async saveAsync({ format }) {
        const file = new File(Paths.cache, 'rendered');
        file.write(`${format} ${picture.width} wide`);
        return file;
      },
    }),
  });
  const manipulate = (source) => context(source.width ? source : { width: 3000, height: 4000 });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

const HEIC = '\0\0\0\x18ftypheic';
const JPEG = '\xff\xd8\xff\xe1';
const MOVIE = '\0\0\0\x14ftypqt  ';

/** Has the system's pickers answer with a file in the cache. */
function offer(name, head, { size = head.length, ...asset } = {}) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(Buffer.concat([Buffer.from(head, 'latin1')], size)));
  const result = {
    canceled: false,
    assets: [{ uri: file.uri, width: 3000, height: 4000, ...asset }],
  };
  system.launchCameraAsync.mockResolvedValue(result);
  system.getPendingResultAsync.mockResolvedValue(result);
  system.launchImageLibraryAsync.mockResolvedValue(result);
  return file;
}

const contentOf = (name) => new File(phoneFiles.uriOf(name)).text();

describe('picking a photo on a phone', () => {
  test('a denied camera never opens', async () => {
    system.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await phoneMediaPicker.pickPhoto('camera')).toEqual({ outcome: 'denied' });
    expect(system.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a library that the system refuses is a denial, and backing out is not', async () => {
    system.launchImageLibraryAsync
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }))
      .mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await phoneMediaPicker.pickPhoto('library')).toEqual({ outcome: 'denied' });
    expect(await phoneMediaPicker.pickPhoto('library')).toEqual({ outcome: 'cancelled' });
  });

  test('a photo taken while Android closed the app joins the draft that was open', async () => {
    provideServices({ mediaPicker: phoneMediaPicker });
    await openDrafts('ada');
    useOpenEdit.setState({ edit: { base: { id: 'nest' }, onServer: 'no' } });
    offer('IMG_0.jpg', JPEG);

    expect(await recoverPicture()).toBe('nest');
    expect(await phoneFiles.list()).toContain(useDrafts.getState().nest.changes.photo.file);
  });

  test('a HEIC is kept as it is, and outlasts the picker’s cache', async () => {
    const cached = offer('IMG_1.heic', HEIC);
    const { photo } = await phoneMediaPicker.pickPhoto('library');
    cached.delete();
    expect(await contentOf(photo.file)).toBe(HEIC);
    expect(await contentOf(photo.preview)).toBe('jpeg 960 wide');
  });

  test.each([
    ['a PNG named .jpg', '\x89PNG', {}],
    ['a JPEG over 10 MB', JPEG, { size: LIMITS.photoBytes + 1 }],
    ['a JPEG of 108 megapixels', JPEG, { width: 9000, height: 12_000 }],
  ])('%s becomes a JPEG that the server takes', async (_what, head, facts) => {
    offer('picked.jpg', head, facts);
    const { photo } = await phoneMediaPicker.pickPhoto('library');
    expect(await contentOf(photo.file)).toBe('jpeg 1920 wide');
  });

  const hemispheres = { GPSLatitudeRef: 'N', GPSLongitudeRef: 'W' };
  const capeMay = { point: { lat: 38.93, lng: -74.96 } };
  test.each([
    ['iOS’s unsigned place', { GPSLatitude: 38.93, GPSLongitude: 74.96, ...hemispheres }, capeMay],
    [
      'Android’s signed place',
      { GPSLatitude: 38.93, GPSLongitude: -74.96, ...hemispheres },
      capeMay,
    ],
    ['a blanked place', { GPSLatitude: 0, GPSLongitude: 0, ...hemispheres }, {}],
    [
      'an unset clock',
      { DateTimeOriginal: '0000:00:00 00:00:00', OffsetTimeOriginal: '   :  ' },
      {},
    ],
    [
      'a time with its offset',
      { DateTimeOriginal: '2026:05:01 16:25:00', OffsetTimeOriginal: '-05:00' },
      { localTime: '2026-05-01T16:25:00', utcOffset: '-05:00' },
    ],
  ])('%s is read rightly', async (_what, exif, known) => {
    offer('picked.jpg', JPEG, { exif });
    const { origin } = await phoneMediaPicker.pickPhoto('library');
    expect(origin).toEqual({ point: null, localTime: null, utcOffset: null, ...known });
  });
});

describe('picking a clip on a phone', () => {
  test('one over 60 MB is refused with advice, and not kept', async () => {
    const before = await phoneFiles.list();
    offer('long.mp4', MOVIE, { size: LIMITS.videoBytes + 1 });
    await expect(phoneMediaPicker.pickVideo('library')).rejects.toThrow(/is 61 MB.*Shorten it/);
    expect(await phoneFiles.list()).toEqual(before);
  });

  test('the picker is asked for 30 s, and a longer clip comes with its length', async () => {
    offer('IMG_2.MOV', MOVIE, { duration: 45_000 });
    const clip = await phoneMediaPicker.pickVideo('camera');
    expect(system.launchCameraAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mediaTypes: 'videos', videoMaxDuration: 30 }),
    );
    expect(clip).toEqual({ outcome: 'picked', file: expect.stringMatching(/\.mov$/), seconds: 45 });
  });

  test('its poster is the frame at the chosen start, or none if it can’t be decoded', async () => {
    const player = {
      replaceAsync: jest.fn(),
      generateThumbnailsAsync: jest.fn(),
      release: jest.fn(),
    };
    createVideoPlayer.mockReturnValue(player);
    player.generateThumbnailsAsync
      .mockRejectedValueOnce(new Error('No decoder'))
      .mockResolvedValueOnce([{ width: 1920, height: 1080 }]);

    expect(await phoneMediaPicker.posterOf('clip.mp4', 0)).toBeNull();
    expect(await contentOf(await phoneMediaPicker.posterOf('clip.mp4', 12))).toBe('jpeg 1280 wide');
    expect(player.generateThumbnailsAsync).toHaveBeenLastCalledWith([12]);
    expect(player.release).toHaveBeenCalledTimes(2);
  });
});

test('a kept file joins a form by its address, until it is removed', async () => {
  const name = await phoneFiles.keep(offer('picked.jpg', JPEG).uri, 'jpeg');
  const form = { append: jest.fn() };
  expect(await phoneFiles.list()).toContain(name);
  expect(await phoneFiles.attach(form, 'file', name)).toBe(true);

  await phoneFiles.remove(name);
  await phoneFiles.remove(name);
  expect(await phoneFiles.attach(form, 'file', name)).toBe(false);
  expect(form.append.mock.calls).toEqual([
    ['file', expect.objectContaining({ name, uri: `${Paths.document.uri}media/${name}` })],
  ]);
});
