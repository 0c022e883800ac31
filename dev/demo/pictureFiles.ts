import { join } from 'node:path';
import type { PostKind } from '@nestwick/contract';
import { kebabCase } from 'es-toolkit';
import type { DemoSpecies } from './drawings/plates';
import type { Handle } from './drawings/portraits';

const pictureFile = (name: string) => join(import.meta.dirname, 'pictures', `${name}.jpg`);

export const plateFile = (species: DemoSpecies, kind: PostKind) =>
  pictureFile(kebabCase(`${species.replace("'", '')} ${kind}`));

export const portraitFile = (handle: Handle) => pictureFile(`watcher-${handle}`);

/** The cardinal's picture, closing in, over a synthesised song. */
export const SONG_CLIP_FILE = join(import.meta.dirname, 'pictures', 'northern-cardinal-song.mp4');

export const SONG_POSTER_FILE = pictureFile('northern-cardinal-song');
