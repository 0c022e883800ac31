export interface MediaSettings {
  directory: string;
  signingKey: string;
  /** The module that conversion threads start from. */
  workerFile: URL;
}
