import type { Response } from 'express';
import { refuse } from '../http/refusal';

type SendFailure = Error & { status?: number };

/** Express answers range and conditional requests, which video players depend on. */
export async function sendStoredFile(
  response: Response,
  file: { directory: string; path: string; cacheSeconds: number },
) {
  const headers = {
    'Cache-Control': `private, max-age=${file.cacheSeconds}, immutable`,
  };
  const failure = await new Promise<SendFailure | undefined>((done) =>
    response.sendFile(file.path, { root: file.directory, headers }, done),
  );
  // Players hang up whenever they seek.
  if (!failure || response.headersSent || response.destroyed) return;

  for (const name of ['Cache-Control', 'Content-Type', 'Content-Length', 'ETag']) {
    response.removeHeader(name);
  }
  if (failure.status === 404) refuse('noSuchMedia');
  if (failure.status !== 412 && failure.status !== 416) throw failure;
  response.status(failure.status).end();
}
