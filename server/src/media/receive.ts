import { type FileHandle, writeFile } from 'node:fs/promises';
import { callbackify } from 'node:util';
import { LIMITS } from '@nestwick/contract';
import type { Request, Response } from 'express';
import multer from 'multer';
import { refuse } from '../http/refusal';
import { openScratchFile } from './scratch';

type Files = Partial<Record<string, FileHandle>>;

const FORM_LIMITS = { fileSize: LIMITS.videoBytes, files: 2, fields: 8, fieldSize: 256 };
const FILE_FIELDS = ['file', 'poster'].map((name) => ({ name, maxCount: 1 }));

/**
 * Streams a form's files to disk, lends them to `use`, and frees them whatever happens. A file
 * over the limit arrives cut off one byte past it, so that `use` can tell what it was.
 */
export async function withUploadedFiles<Result>(
  directory: string,
  request: Request,
  response: Response,
  use: (files: Files) => Promise<Result>,
): Promise<Result> {
  const files: Files = {};
  const writes: Promise<void>[] = [];

  async function write({ fieldname, stream }: Express.Multer.File) {
    const file = await openScratchFile(directory);
    files[fieldname] = file;
    await writeFile(file, stream);
  }

  const storage: multer.StorageEngine = {
    _handleFile: callbackify(async (_request: Request, part: Express.Multer.File) => {
      const written = write(part);
      writes.push(written);
      await written;
    }),
    _removeFile: (_request, _part, done) => done(null),
  };

  try {
    const readForm = multer({ storage, limits: FORM_LIMITS }).fields(FILE_FIELDS);
    const failure = await new Promise<unknown>((done) => readForm(request, response, done));
    // Only a failed system call is our fault. A form that breaks off is the sender's.
    for (const outcome of await Promise.allSettled(writes)) {
      if (outcome.status === 'rejected' && 'syscall' in outcome.reason) throw outcome.reason;
    }
    const isOverLimit = failure instanceof multer.MulterError && failure.code === 'LIMIT_FILE_SIZE';
    if (failure && !isOverLimit) refuse('noFile');
    return await use(files);
  } finally {
    await Promise.all(Object.values(files).map((file) => file?.close()));
  }
}
