import type { MediaFormat, RefusalName } from '@nestwick/contract';

/** An open file. Threads share descriptors, so a worker reads it without a name or a copy. */
export interface Original {
  field: 'file' | 'poster';
  format: MediaFormat;
  size: number;
  descriptor: number;
}

export interface Originals {
  file: Original;
  poster?: Original;
  trimStart: number;
}

export interface Task extends Originals {
  directory: string;
  key: string;
}

interface Particulars {
  field?: string;
  message?: string;
}

export type Outcome =
  { seconds: number | null } | { refusal: RefusalName; particulars: Particulars };

/** A fault of the file. The worker returns it as data, since a thrown error loses its class. */
export class Unusable extends Error {
  constructor(
    readonly refusal: RefusalName,
    readonly particulars: Particulars = {},
  ) {
    super(refusal);
  }
}
