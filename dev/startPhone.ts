import { networkInterfaces } from 'node:os';
import { launch } from './launch/launch';
import { optionsFromEnvironment } from './server/options';
import { exitOnSetupProblem, SetupProblem } from './server/setupProblem';

function localNetworkAddress() {
  const chosen = optionsFromEnvironment().host;
  if (chosen && chosen !== '0.0.0.0') return chosen;
  return Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
}

const host =
  localNetworkAddress() ??
  exitOnSetupProblem(
    new SetupProblem(
      "This machine is on no network. Join the phone's, or set API_HOST to an address it can reach.",
    ),
  );

const { apiStarted } = await launch({
  project: 'phone',
  host,
  expoFlags: ['--dev-client', '--lan'],
  expoEnvironment: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
}).catch(exitOnSetupProblem);

const api = await apiStarted.catch(exitOnSetupProblem);
console.log(`
The API is at ${api.url}. Anyone on this network can use its test accounts.
If the phone can't reach that address, set API_HOST to one that it can.
Scan the code with a phone that has the development build. To install that, run
"npx expo run:ios --device" or "npx expo run:android --device" in dev/phone.
`);
