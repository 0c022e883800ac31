import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { OPEN_API_FILE, openApiText } from '../scripts/openApi';

test('docs/openapi.json is current; `npm run openapi` writes it', async () => {
  const written = JSON.parse(await readFile(OPEN_API_FILE, 'utf8'));
  expect(written).toEqual(JSON.parse(openApiText()));
});
