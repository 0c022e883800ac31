import Svg, { Circle, G, Path } from 'react-native-svg';
import { Bluebird } from '@/assets/brand/Bluebird';
import { NestWithEggs } from '@/assets/brand/NestWithEggs';
import { paint } from '@/assets/brand/palette';

interface Props {
  height: number;
  singing: boolean;
}

export function PremiumArt({ height, singing }: Props) {
  return (
    <Svg width="100%" height={height} viewBox="0 4 240 110" aria-hidden>
      <Circle cx={64} cy={66} r={36} fill={paint.cream} />
      <Path
        d="M32 102Q14 102 8 85Q26 84 32 102ZM208 99Q212 83 230 81Q227 98 208 99Z"
        fill={paint.leaf}
      />
      <Path d="M208 101Q222 97 233 108Q218 114 208 101Z" fill={paint.deepLeaf} />
      <G fill="none" strokeLinecap="round">
        <Path d="M28 104Q120 103 212 100" stroke={paint.bark} strokeWidth={5} />
        {singing && (
          <Path
            d="M107 22Q104 27 105 32M99 17Q94 25 96 33M91 12Q85 22 87 34"
            stroke={paint.blue}
            strokeWidth={2.5}
          />
        )}
      </G>
      <G transform="translate(10 27) scale(.9)">
        <NestWithEggs />
      </G>
      <G transform="translate(104 0)">
        <Bluebird />
      </G>
    </Svg>
  );
}
