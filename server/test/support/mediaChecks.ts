import { readdir } from 'node:fs/promises';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { expect } from 'vitest';
import { ok } from './client';
import { upload } from './media';

/** Uploads a file, saves a post with it, and gives that post. */
export async function postWith(watcher, file, extras?) {
  const { key, kind } = await ok(upload(watcher, file, extras));
  return watcher.savePost(kind === 'photo' ? { photoKey: key } : { photoKey: null, videoKey: key });
}

export async function storedFiles(server) {
  const entries = await readdir(server.context.media.directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** No APP or comment segment comes before the picture, and nothing comes after it. */
export function expectBareJpeg(jpeg: Buffer) {
  const markers = [];
  for (let at = 2; jpeg[at + 1] !== 0xda; at += 2 + jpeg.readUInt16BE(at + 2)) {
    markers.push(jpeg[at + 1]);
  }
  expect(markers.filter((marker) => marker >= 0xe0)).toEqual([]);
  expect(jpeg.indexOf(Buffer.of(0xff, 0xd9))).toBe(jpeg.length - 2);
}

export function expectBareFastStartMp4(mp4: Buffer) {
  const text = mp4.toString('latin1');
  const header = text.slice(0, text.indexOf('mdat'));
  expect(header).toContain('moov');
  expect(header.match(/udta|meta|mebx|loci|\xa9xyz/g)).toBeNull();
  expect(text.match(/ISO6709|com\.apple|com\.android|[+-]\d\d\.\d{3,}[+-]\d{3}\./g)).toBeNull();
}

export async function describeClip(mp4: Buffer) {
  const clip = new Input({ source: new BufferSource(mp4), formats: [MP4] });
  const picture = await clip.getPrimaryVideoTrack();
  return {
    tracks: (await clip.getTracks()).map(({ type }) => type).sort(),
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    seconds: await picture.computeDuration(),
    soundSeconds: await (await clip.getPrimaryAudioTrack())?.computeDuration(),
  };
}

export async function sizeOf(jpeg: Buffer) {
  const { width, height } = await sharp(jpeg).metadata();
  return [width, height];
}
