import { spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { optionsFromEnvironment, PROJECT_ROOT } from '../server/options';
import { type DevServer, startDevServer } from '../server/startDevServer';
import { freePort } from './ports';

const USUAL_APP_PORT = 8081;

interface Launch {
  /** The Expo project's folder under dev/. */
  project: 'preview' | 'phone';
  /** The one address that the API listens on, and that the app calls. */
  host: string;
  expoFlags: string[];
  expoEnvironment?: Record<string, string>;
  stdio: StdioOptions;
}

/** Runs the API and Expo's bundler until a signal comes or the bundler ends, then stops both. */
export async function launch({ project, host, expoFlags, expoEnvironment, stdio }: Launch) {
  const options = optionsFromEnvironment();
  const apiPort = await freePort('PORT', Number(options.port));
  const appPort = await freePort('APP_PORT', Number(process.env.APP_PORT || USUAL_APP_PORT));

  const cwd = join(PROJECT_ROOT, 'dev', project);
  const cli = createRequire(join(cwd, 'package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', `${appPort}`, ...expoFlags], {
    cwd,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
      ...expoEnvironment,
    },
  });
  process.on('exit', () => expo.kill('SIGKILL'));

  let server: DevServer | undefined;
  let stopping = false;
  async function stop(exitCode: number) {
    // Ctrl-C arrives from the terminal, and again from each program that started this one.
    if (stopping) return;
    stopping = true;
    expo.kill();
    await server?.close();
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));
  expo.on('exit', (code) => stop(code ?? 1));

  return {
    expo,
    appUrl: `http://${host}:${appPort}`,
    apiStarted: startDevServer({ ...options, host, port: apiPort }).then(
      (started) => (server = started),
    ),
  };
}
