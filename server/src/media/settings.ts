export interface MediaSettings {
  directory: string;
  signingKey: string;
  /** The module that conversion threads start from: worker.ts, in a form that Node can run. */
  workerFile: URL;
}
