import Svg, { Path } from 'react-native-svg';

import { Bluebird } from '@/assets/brand/Bluebird';
import { paint } from '@/assets/brand/palette';

type Props = { size: number };

/** The quiet picture of an empty state. */
export function PaleBird({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Path
        d="M16 99Q52 105 92 102"
        fill="none"
        stroke={paint.paleSky}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M23 100Q10 97 9 84Q22 87 23 100ZM28 101Q23 113 10 112Q15 101 28 101Z"
        fill={paint.paleSky}
      />
      <Bluebird
        back={paint.paleSky}
        wing={paint.sky}
        breast={paint.cream}
        belly={paint.mist}
        details={paint.brightBlue}
      />
    </Svg>
  );
}
