import { readSync } from 'node:fs';
import { convertPhoto } from './convert/photo';
import { type Original, type Outcome, type Task, Unusable } from './convert/task';
import { writeVariants } from './files';

/** Converters work on bytes in memory, so whatever they throw is about the file. */
async function converted<Result>(
  { descriptor, size, field }: Original,
  convert: (bytes: Buffer) => Promise<Result>,
) {
  const bytes = Buffer.alloc(size);
  readSync(descriptor, bytes, 0, size, 0);
  return convert(bytes).catch((error: unknown) => {
    const fault = error instanceof Unusable ? error : new Unusable('damagedFile');
    throw new Unusable(fault.refusal, { field, ...fault.particulars });
  });
}

const picturesOf = (original: Original) =>
  converted(original, (bytes) => convertPhoto(bytes, original.format));

async function convertAll({ file, poster, trimStart }: Task) {
  if (file.format !== 'movie') return { seconds: null, ...(await picturesOf(file)) };
  const { convertClip } = await import('./convert/clip');
  const pictures = poster && (await picturesOf(poster));
  return { ...pictures, ...(await converted(file, (bytes) => convertClip(bytes, trimStart))) };
}

export default async function work(task: Task): Promise<Outcome> {
  try {
    const { seconds, ...variants } = await convertAll(task);
    await writeVariants(task.directory, task.key, variants);
    return { seconds };
  } catch (error) {
    if (!(error instanceof Unusable)) throw error;
    return { refusal: error.refusal, particulars: error.particulars };
  }
}
