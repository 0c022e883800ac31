import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { compileServer } from './compile';

const dist = resolve(import.meta.dirname, '../dist');

await rm(dist, { recursive: true, force: true });
await compileServer(dist);
console.log(`Built the server in ${dist}`);
