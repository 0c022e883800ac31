import { Unusable } from './task';

/** The first box of each type at one level of an MP4, MOV or HEIC file. */
function boxesIn(bytes: Buffer) {
  const boxes = new Map<string, Buffer>();
  for (let start = 0; start + 16 <= bytes.length;) {
    const type = bytes.toString('latin1', start + 4, start + 8);
    const stated = bytes.readUInt32BE(start);
    const header = stated === 1 ? 16 : 8;
    const size =
      stated === 1 ? Number(bytes.readBigUInt64BE(start + 8)) : stated || bytes.length - start;
    if (size < header || start + size > bytes.length) {
      if (type === 'mdat') throw new Unusable('damagedFile');
      // Some cameras append a trailer that is no box.
      break;
    }
    if (!boxes.has(type)) boxes.set(type, bytes.subarray(start + header, start + size));
    start += size;
  }
  return boxes;
}

/** The HEIC decoder would leave the missing tiles blank and say nothing. */
export function checkNotCutShort(file: Buffer) {
  boxesIn(file);
}

/**
 * How long a player would show the clip, or Infinity where the file doesn't say. It covers two
 * things that mediabunny overlooks: a file that is cut short, and an ending that its owner trimmed
 * away on the phone, which is still in the file.
 */
export function shownSeconds(movie: Buffer) {
  const moov = boxesIn(movie).get('moov');
  const parts = moov && boxesIn(moov);
  const header = parts?.get('mvhd');
  if (!header) throw new Unusable('damagedFile');
  const isFragmented = parts?.has('mvex');
  const seconds =
    header[0] === 1
      ? Number(header.readBigUInt64BE(24)) / header.readUInt32BE(20)
      : header.readUInt32BE(16) / header.readUInt32BE(12);
  return seconds > 0 && !isFragmented ? seconds : Infinity;
}
