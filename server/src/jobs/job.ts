import type { Context } from '../parts';

/** Background work. One server at a time runs each job. */
export interface Job {
  name: string;
  everySeconds: number;
  run(context: Context): Promise<void>;
}
