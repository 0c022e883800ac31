import { cp } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const serverFolder = resolve(import.meta.dirname, '..');

/** Writes all that the server needs beside its installed packages. */
export async function compileServer(outdir: string, moreEntries: Record<string, string> = {}) {
  await build({
    absWorkingDir: serverFolder,
    entryPoints: {
      main: 'src/main.ts',
      operator: 'src/operator.ts',
      mediaWorker: 'src/media/worker.ts',
      ...moreEntries,
    },
    outdir,
    bundle: true,
    // The contract is TypeScript, so it is compiled in. Every other package loads as installed.
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@nestwick/contract'),
    // Lets a worker load the HEIC and video libraries only when a file needs them.
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    sourcesContent: false,
  });
  await cp(join(serverFolder, 'migrations'), join(outdir, 'migrations'), { recursive: true });
}
