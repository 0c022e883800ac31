import { readdirSync } from 'node:fs';
import { generate } from '../../contract/scripts/generate';
import { austinSketch } from './austin';
import { TILE_FOLDER } from './tiles';

const folder = new URL(`../preview/public/${TILE_FOLDER}/`, import.meta.url);

const filesIn = (path: string) =>
  readdirSync(new URL(path, import.meta.url)).map(
    (name) => new URL(path + name, import.meta.url).href,
  );

// The sketch is written last, so its age stands for that of the tiles too.
await generate(
  import.meta.url,
  `${folder.href}austin.json`,
  async () => {
    const { cutTiles } = await import('./cutTiles');
    cutTiles(folder);
    return austinSketch();
  },
  ['./', '../../server/src/geo/sites/', '../../server/src/geo/generated/'].flatMap(filesIn),
);
