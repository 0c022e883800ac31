import Svg, { Path } from 'react-native-svg';

import { paint } from '@/assets/brand/palette';

type Props = { width: number };

const WIDTH = 366;
const HEIGHT = 80;
const LETTERS = [
  'M7 70V14L46 70V14',
  'M64 50H98C98 38 91 31 81 31C70 31 63 39 63 51C63 69 83 75 95 66',
  'M139 35C131 29 114 30 114 41C114 53 141 47 141 60C141 72 122 73 113 66',
  'M163 19V58C163 67 168 71 177 70M154 32H176',
  'M191 32L204 70L218 35L232 70L245 32',
  'M262 33V70',
  'M309 35C296 26 279 34 279 51C279 68 296 75 309 66',
  'M327 12V70M354 32L328 54M338 47L357 70',
].join('');

export function Wordmark({ width }: Props) {
  return (
    <Svg
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      role="img"
      aria-label="Nestwick"
    >
      <Path
        d={LETTERS}
        fill="none"
        stroke={paint.blue}
        strokeWidth={10.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M262 2C267 2 270 10 270 14C270 19 267 22 262 22C257 22 254 19 254 14C254 10 257 2 262 2Z"
        fill={paint.amber}
      />
    </Svg>
  );
}
