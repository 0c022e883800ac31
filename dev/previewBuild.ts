import express from 'express';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';
import { PROJECT_ROOT } from './server/options';

const PREVIEW = join(PROJECT_ROOT, 'dev/preview');
const BUILD = join(PREVIEW, 'dist');

/** Makes the preview's production build, which the browser tests and the benchmark drive. */
export async function buildPreview() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PREVIEW,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_OPTIONS: '' },
  });
}

/** One build serves any API, since the page names the address. */
export async function servePreview(apiUrl: string) {
  const html = await readFile(join(BUILD, 'index.html'), 'utf8');
  const page = html.replace('<head>', `<head><meta name="api-url" content="${apiUrl}">`);
  const server = express()
    .use(express.static(BUILD, { index: false, dotfiles: 'allow', maxAge: '1h' }))
    .use((_request, response) => response.send(page))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its program.');
  return { executablePath, args: ['--disable-quic'] };
}
