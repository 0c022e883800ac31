import { LIMITS, needsTrimming } from '@nestwick/contract';
import {
  BufferSource,
  BufferTarget,
  Conversion,
  EncodedPacketSink,
  Input,
  type InputTrack,
  type InputVideoTrack,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { shownSeconds } from './boxes';
import { blankFrameNotes } from './frameNotes';
import { Unusable } from './task';

// It would write about damaged files between the lines of the structured log.
Logging.level = LogLevel.Silent;

async function openClip(bytes: Uint8Array) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });
  const picture = await input.getPrimaryVideoTrack();
  const sound = await input.getPrimaryAudioTrack();
  if (!picture) throw new Unusable('wrongFileType');
  const tracks = sound ? [picture, sound] : [picture];
  return { input, picture, tracks, seconds: await input.computeDuration(tracks) };
}

/** A damaged index can list the same bytes over and over, and the copy is made in memory. */
async function checkIndex(tracks: InputTrack[], fileBytes: number) {
  let listedBytes = 0;
  for (const track of tracks) {
    const index = new EncodedPacketSink(track).packets(undefined, undefined, {
      metadataOnly: true,
    });
    for await (const { byteLength } of index) {
      listedBytes += byteLength;
      if (listedBytes > fileBytes) throw new Unusable('damagedFile');
    }
  }
}

/** Nothing is re-encoded, so a cut starts on the key frame at or before the chosen moment. */
async function cutFrom(picture: InputVideoTrack, chosen: number, seconds: number) {
  const keyFrame = await new EncodedPacketSink(picture).getKeyPacket(chosen, {
    verifyKeyPackets: true,
  });
  const start = Math.max(0, keyFrame?.timestamp ?? 0);
  if (chosen - start > LIMITS.videoSeconds / 2) {
    throw new Unusable('invalid', {
      field: 'trimStart',
      message: 'This clip can’t be cut near that moment. Shorten it in your photo library.',
    });
  }
  return { start, end: Math.min(seconds, start + LIMITS.videoSeconds) };
}

/** A fast-start MP4 of at most 30 seconds: picture, sound and rotation, and nothing else. */
export async function convertClip(bytes: Buffer, trimStart: number) {
  const shown = shownSeconds(bytes);
  const { input, picture, tracks, seconds: stored } = await openClip(bytes);
  await checkIndex(tracks, bytes.length);
  const seconds = Math.min(shown, stored);
  if (!(seconds > 0)) throw new Unusable('damagedFile');
  if (trimStart >= seconds) throw new Unusable('trimPastEnd', { field: 'trimStart' });

  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    // The default copies tags, and some phones put their position there.
    tags: {},
    copy: { mode: 'forced' },
    trim: needsTrimming(seconds)
      ? await cutFrom(picture, trimStart, seconds)
      : { start: 0, end: seconds },
    showWarnings: false,
  });
  if (conversion.discardedTracks.length > 0) {
    throw new Unusable('wrongFileType', {
      message: 'That clip’s picture or sound is in a format that we can’t keep. Use H.264 and AAC.',
    });
  }
  // An editor may have named a track after the place or the original file.
  for (const track of output.tracks) delete track.metadata.name;
  await conversion.execute();

  const video = Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
  const copy = await openClip(video);
  await blankFrameNotes(video, copy.picture);
  return { video, seconds: Math.min(LIMITS.videoSeconds, Math.max(1, Math.round(copy.seconds))) };
}
