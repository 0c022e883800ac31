import { writeFile } from 'node:fs/promises';
import { OPEN_API_FILE, openApiText } from './openApi';

await writeFile(OPEN_API_FILE, openApiText());
