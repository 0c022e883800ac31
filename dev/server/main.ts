import { optionsFromEnvironment } from './options';
import { exitOnSetupProblem } from './setupProblem';
import { startDevServer } from './startDevServer';

const server = await startDevServer(optionsFromEnvironment()).catch(exitOnSetupProblem);
console.log(`The Nestwick API, with stand-in sign-in and store, is at ${server.url}`);

await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await server.close();
process.exit();
