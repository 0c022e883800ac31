import { readFile } from 'node:fs/promises';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import sharp from 'sharp';

const SAMPLE_CLIP = new URL('../../../dev/preview/media/clips/short.mp4', import.meta.url);

export const plainPicture = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: '#3f7fbf' } });

export const makePhoto = (width?, height?) => plainPicture(width, height).jpeg().toBuffer();

export const openClip = (bytes) =>
  new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });

/** H.264 filler data, which decoders skip. */
function padded(frame, fillerBytes) {
  if (!fillerBytes) return frame;
  const filler = Buffer.alloc(fillerBytes, 0xff);
  filler.writeUInt32BE(fillerBytes - 4);
  filler[4] = 12;
  filler[fillerBytes - 1] = 0x80;
  return Buffer.concat([frame, filler]);
}

/** A playable H.264 and AAC clip that repeats the sample's first frames, `padBytes` heavier. */
export async function makeClip({
  seconds = 3,
  keyFrameSeconds = 1,
  sound = true,
  padBytes = 0,
  tags = {},
  track = {},
  fastStart = false,
} = {}) {
  const sample = openClip(await readFile(SAMPLE_CLIP));
  const video = await sample.getPrimaryVideoTrack();
  const audio = await sample.getPrimaryAudioTrack();
  const frames = new EncodedVideoPacketSource('avc');
  const sounds = new EncodedAudioPacketSource('aac');
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart }),
    target: new BufferTarget(),
  });
  output.addVideoTrack(frames, track);
  if (sound) output.addAudioTrack(sounds);
  output.setMetadataTags(tags);
  await output.start();

  const sink = new EncodedPacketSink(video);
  const run = [await sink.getFirstPacket()];
  while (run.length < 8) run.push(await sink.getNextPacket(run.at(-1)));
  const step = keyFrameSeconds / run.length;
  const count = Math.round(seconds / step);
  for (let index = 0; index < count; index++) {
    const { data, type } = run[index % run.length];
    const frame = padded(data, Math.floor(padBytes / count));
    await frames.add(new EncodedPacket(frame, type, index * step, step), {
      decoderConfig: await video.getDecoderConfig(),
    });
  }

  const note = await new EncodedPacketSink(audio).getPacket(1);
  for (let timestamp = 0; sound && timestamp < seconds; timestamp += note.duration) {
    await sounds.add(note.clone({ timestamp }), { decoderConfig: await audio.getDecoderConfig() });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** A body for POST /media. */
export function uploadForm(file, { poster, trimStart, name = 'upload' } = {}) {
  const form = new FormData();
  form.append('file', new Blob([file]), name);
  if (poster) form.append('poster', new Blob([poster]), 'poster');
  if (trimStart !== undefined) form.append('trimStart', String(trimStart));
  return form;
}

export const upload = (watcher, file, extras?) => watcher.post('/media', uploadForm(file, extras));
