import { Circle, G, Path } from 'react-native-svg';

import { paint } from '@/assets/brand/palette';

type Props = {
  back?: string;
  wing?: string;
  breast?: string;
  belly?: string;
  /** The eye, bill and legs. */
  details?: string;
};

/** A bluebird facing left on a 120-unit square, its feet at (56, 100). It goes inside an Svg. */
export function Bluebird({
  back = paint.brightBlue,
  wing = paint.blue,
  breast = paint.rust,
  belly = paint.white,
  details = paint.ink,
}: Props) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M53 82L50 99M45 100H55M64 82L62 99M58 100H67"
        fill="none"
        stroke={details}
        strokeWidth={2}
      />
      <Path d="M84 68L115 94Q116 99 111 98Q111 103 106 101L76 80Z" fill={wing} />
      <Path d="M21 25L9 30L21 33Z" fill={details} stroke={details} />
      <Path
        d="M19 29C20 18 28 12 38 12C49 12 55 19 59 28C74 38 86 56 94 78L60 78L24 50Z"
        fill={back}
      />
      <Path d="M26 62L60 50L92 80C80 86 68 86 58 86C43 86 31 77 26 62Z" fill={belly} />
      <Path
        d="M19 31C26 36 34 39 44 38L72 72C58 77 46 66 30 72C23 64 19 55 20 45C20 40 19 36 19 31Z"
        fill={breast}
      />
      <Path
        d="M44 41C50 33 62 34 70 43C79 53 88 67 95 82C76 79 58 72 48 61C42 55 40 47 44 41Z"
        fill={wing}
      />
      <Path
        d="M53 57Q64 68 81 74M59 52Q69 63 82 69M66 49Q72 57 80 62"
        fill="none"
        stroke={back}
        strokeWidth={1.6}
      />
      <Circle cx={31} cy={26} r={2.9} fill={details} />
      <Circle cx={30.1} cy={25} r={0.9} fill={belly} />
    </G>
  );
}
