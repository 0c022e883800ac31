import { join } from 'node:path';
import type { PostKind } from '@nestwick/contract';
import { kebabCase } from 'es-toolkit';
import type { DemoSpecies } from './drawings/plates';
import type { Handle } from './drawings/portraits';

const pictureFile = (name: string) => join(import.meta.dirname, 'pictures', `${name}.jpg`);

export const plateFile = (species: DemoSpecies, kind: PostKind) =>
  pictureFile(kebabCase(`${species.replace("'", '')} ${kind}`));

export const portraitFile = (handle: Handle) => pictureFile(`watcher-${handle}`);
