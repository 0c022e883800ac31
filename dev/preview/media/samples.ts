import { Asset } from 'expo-asset';

export interface Sample {
  name: string;
  note?: string;
  picture: number;
  file: number;
}

const photo = (name: string, picture: number, note?: string) => ({
  name,
  note,
  picture,
  file: picture,
});

const cardinal = require('../../demo/pictures/northern-cardinal-sighting.jpg');
const blueJay = require('../../demo/pictures/blue-jay-sighting.jpg');

export const SAMPLES: Record<'photo' | 'video', Sample[]> = {
  photo: [
    photo('Robin’s nest', require('../../demo/pictures/american-robin-nest.jpg')),
    photo(
      'Cardinal’s nest',
      require('../../demo/pictures/northern-cardinal-nest.jpg'),
      'Geotagged',
    ),
    photo('Wren’s nest', require('../../demo/pictures/carolina-wren-nest.jpg')),
    photo('Cardinal', cardinal),
    photo('Blue Jay', blueJay),
    photo('Horned owl', require('../../demo/pictures/great-horned-owl-sighting.jpg')),
  ],
  // Animated from the demo drawings, with synthesised song.
  video: [
    {
      name: 'Short clip',
      note: '8 seconds',
      picture: cardinal,
      file: require('./clips/short.mp4'),
    },
    { name: 'Long clip', note: '45 seconds', picture: blueJay, file: require('./clips/long.mp4') },
  ],
};

const fetched = new Map<number, string>();

export const uriOfAsset = (asset: number) => fetched.get(asset) ?? Asset.fromModule(asset).uri;

export const readAsset = async (asset: number) => (await fetch(uriOfAsset(asset))).blob();

/** A phone's library needs no network, so the samples must outlast the browser going offline. */
export const fetchSamplesAhead = () =>
  Promise.allSettled(
    [...SAMPLES.photo, ...SAMPLES.video].map(async ({ file }) =>
      fetched.set(file, URL.createObjectURL(await readAsset(file))),
    ),
  );
