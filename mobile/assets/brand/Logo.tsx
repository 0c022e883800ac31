import Svg, { Path } from 'react-native-svg';

import { NestWithEggs } from '@/assets/brand/NestWithEggs';
import { paint } from '@/assets/brand/palette';

type Props = { size: number };

/** A map pin that holds a nest. */
export function Logo({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Path
        d="M60 3C87 3 107 23 107 49C107 76 84 97 65 115Q60 119 55 115C36 97 13 76 13 49C13 23 33 3 60 3Z"
        fill={paint.blue}
      />
      <NestWithEggs />
    </Svg>
  );
}
