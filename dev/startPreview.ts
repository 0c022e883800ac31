import { launch } from './launch/launch';
import { warmUp } from './launch/warmUp';
import { exitOnSetupProblem } from './server/setupProblem';

const { expo, appUrl, apiStarted } = await launch({
  project: 'preview',
  host: '127.0.0.1',
  expoFlags: ['--localhost'],
  // Keeps Expo from downloading a phone debugger and announcing itself on the network.
  expoEnvironment: { EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: ['ignore', 'pipe', 'inherit'],
}).catch(exitOnSetupProblem);

// Expo names its address long before the page is ready, so its first lines are dropped.
expo.stdout?.resume();
const built = warmUp(appUrl);

await apiStarted.catch(exitOnSetupProblem);
console.log('The API is running. Building the app, which takes a minute or two the first time…');

console.log(
  (await built)
    ? `\nNestwick is ready at ${appUrl}\nCtrl-C stops it.\n`
    : `\nThe app didn't build. Fix the error above, then open ${appUrl}\n`,
);
expo.stdout?.pipe(process.stdout);
