import type { FileHandle } from 'node:fs/promises';
import { FORMAT_HEAD_BYTES, formatOf, LIMITS } from '@nestwick/contract';
import { refuse } from '../http/refusal';
import type { Original } from './convert/task';

/** Judges a file by its content. Its name and declared type count for nothing. */
export async function inspect(file: FileHandle, field: Original['field']): Promise<Original> {
  const { buffer } = await file.read(Buffer.alloc(FORMAT_HEAD_BYTES), 0, FORMAT_HEAD_BYTES, 0);
  const format = formatOf(buffer) ?? refuse('wrongFileType', { field });
  const { size } = await file.stat();
  if (format === 'movie' && field === 'poster') {
    refuse('wrongFileType', { field, message: 'A poster must be a JPEG or HEIC photo.' });
  }
  if (format === 'movie' && size > LIMITS.videoBytes) refuse('videoTooLarge');
  if (format !== 'movie' && size > LIMITS.photoBytes) refuse('photoTooLarge', { field });
  return { field, format, size, descriptor: file.fd };
}
