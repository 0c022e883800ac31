import { readFile } from 'node:fs/promises';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type MetadataTags,
  MP4,
  Mp4OutputFormat,
  Output,
  type VideoTrackMetadata,
} from 'mediabunny';

interface Recipe {
  seconds?: number;
  keyFrameSeconds?: number;
  sound?: boolean;
  /** Makes the file this much heavier. */
  padBytes?: number;
  tags?: MetadataTags;
  track?: VideoTrackMetadata;
  fastStart?: false | 'in-memory';
}

const SAMPLE_CLIP = new URL('../preview/media/clips/short.mp4', import.meta.url);
const FRAMES_PER_KEY_FRAME = 8;

function present<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new Error('The sample clip is incomplete.');
  return value;
}

async function readSample() {
  const input = new Input({
    source: new BufferSource(await readFile(SAMPLE_CLIP)),
    formats: [MP4],
  });
  const video = present(await input.getPrimaryVideoTrack());
  const audio = present(await input.getPrimaryAudioTrack());
  const frames: EncodedPacket[] = [];
  for await (const frame of new EncodedPacketSink(video).packets()) frames.push(frame);
  return {
    frames,
    note: present(await new EncodedPacketSink(audio).getPacket(1.1)),
    videoConfig: { decoderConfig: present(await video.getDecoderConfig()) },
    audioConfig: { decoderConfig: present(await audio.getDecoderConfig()) },
  };
}

/** Appends H.264 filler data, which decoders skip. */
function padded(frame: Uint8Array, fillerBytes: number) {
  if (!fillerBytes) return frame;
  const filler = Buffer.alloc(fillerBytes, 0xff);
  filler.writeUInt32BE(fillerBytes - 4);
  filler[4] = 12;
  filler[fillerBytes - 1] = 0x80;
  return Buffer.concat([frame, filler]);
}

/** A playable H.264 and AAC clip for tests and benchmarks, repeating the sample's first frames. */
export async function makeClip(recipe: Recipe = {}) {
  const {
    seconds = 3,
    keyFrameSeconds = 1,
    sound = true,
    padBytes = 0,
    fastStart = false,
  } = recipe;
  const { frames, note, videoConfig, audioConfig } = await readSample();
  const pictures = new EncodedVideoPacketSource('avc');
  const sounds = new EncodedAudioPacketSource('aac');
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart }),
    target: new BufferTarget(),
  });
  output.addVideoTrack(pictures, recipe.track);
  if (sound) output.addAudioTrack(sounds);
  output.setMetadataTags(recipe.tags ?? {});
  await output.start();

  const step = keyFrameSeconds / FRAMES_PER_KEY_FRAME;
  const count = Math.round(seconds / step);
  for (let index = 0; index < count; index++) {
    const { data, type } = present(frames[index % FRAMES_PER_KEY_FRAME]);
    const frame = padded(data, Math.floor(padBytes / count));
    await pictures.add(new EncodedPacket(frame, type, index * step, step), videoConfig);
  }
  for (let timestamp = 0; sound && timestamp < seconds; timestamp += note.duration) {
    await sounds.add(note.clone({ timestamp }), audioConfig);
  }
  await output.finalize();
  return Buffer.from(present(output.target.buffer));
}
