import { EncodedPacketSink, type InputVideoTrack, type VideoCodec } from 'mediabunny';

interface Layout {
  /** Where the decoder's configuration says how many bytes give a unit's length. */
  lengthSizeAt: number;
  headerBytes: number;
  isNote(firstByte: number): boolean;
}

const LAYOUTS: Partial<Record<VideoCodec, Layout>> = {
  avc: { lengthSizeAt: 4, headerBytes: 1, isNote: (byte) => (byte & 0x1f) === 6 },
  hevc: { lengthSizeAt: 21, headerBytes: 2, isNote: (byte) => [39, 40].includes(byte >> 1) },
};

const FILLER = 3;
const USER_DATA = [4, 5];
/** Timing, recovery points and HDR levels all fit in this. */
const LONGEST_NEEDED = 30;

/** Rewrites a note as filler of the same length, which the format counts in runs of 255. */
function blank(note: Buffer) {
  const [runs, rest] = [Math.floor((note.length - 3) / 256), (note.length - 3) % 256];
  if (rest === 255) {
    note.set([FILLER, 0]);
    return blank(note.subarray(2));
  }
  note.fill(0xff);
  note[0] = FILLER;
  note[1 + runs] = rest;
  note[note.length - 1] = 0x80;
}

/** Camcorders and dash cameras write their position into each frame's notes (SEI messages). */
export async function blankFrameNotes(mp4: Buffer, picture: InputVideoTrack) {
  const codec = await picture.getCodec();
  const layout = codec && LAYOUTS[codec];
  const configuration = (await picture.getDecoderConfig())?.description;
  if (!layout || !(configuration instanceof Uint8Array)) return;
  const lengthSize = (Buffer.from(configuration).readUInt8(layout.lengthSizeAt) & 3) + 1;

  let at = 0;
  for await (const { data } of new EncodedPacketSink(picture).packets()) {
    at = mp4.indexOf(data, at);
    const frame = mp4.subarray(at, (at += data.length));
    for (let start = lengthSize; start < frame.length;) {
      const end = start + frame.readUIntBE(start - lengthSize, lengthSize);
      if (layout.isNote(frame.readUInt8(start))) {
        const note = frame.subarray(start + layout.headerBytes, end);
        if (note.length > LONGEST_NEEDED || USER_DATA.includes(note.readUInt8(0))) blank(note);
      }
      start = end + lengthSize;
    }
  }
}
