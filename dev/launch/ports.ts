import getPort, { portNumbers } from 'get-port';
import { SetupProblem } from '../server/setupProblem';

const LOWEST = 1024;
const HIGHEST = 65_535;

/** The nearest free port from `wanted` up. The same one each time keeps the browser's storage. */
export async function freePort(setting: string, wanted: number) {
  if (!Number.isInteger(wanted) || wanted < LOWEST || wanted > HIGHEST) {
    throw new SetupProblem(`${setting} must be a number from ${LOWEST} to ${HIGHEST}.`);
  }
  return getPort({ port: portNumbers(wanted, HIGHEST) });
}
