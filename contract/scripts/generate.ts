import { mkdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

const SHARED_INPUTS = ['../../package-lock.json', '../src/places/states.ts', './atlas.ts'];

const changedAt = (file: URL | string) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Writes what `build` gives as JSON, unless the file is newer than all that it is made from. */
export async function generate(
  script: string,
  relativePath: string,
  build: () => unknown,
  furtherInputs: string[] = [],
) {
  const output = fileURLToPath(new URL(relativePath, script));
  const inputs = [script, ...SHARED_INPUTS, ...furtherInputs].map(
    (input) => new URL(input, import.meta.url),
  );
  if (inputs.every((input) => changedAt(input) < changedAt(output))) return;

  // An interrupted run must not leave half a file that looks up to date.
  const partial = `${output}.${process.pid}`;
  mkdirSync(dirname(output), { recursive: true });
  writeFileSync(partial, JSON.stringify(await build()));
  renameSync(partial, output);
}
