import { G, Path } from 'react-native-svg';

import { paint } from '@/assets/brand/palette';

const EGG = 'M0-17C7-17 12-5 12 3C12 11 7 16 0 16C-7 16-12 11-12 3C-12-5-7-17 0-17Z';

/** The mark's nest, on the mark's 120-unit square. It goes inside an Svg. */
export function NestWithEggs() {
  return (
    <G>
      <Path d={EGG} fill={paint.sky} transform="translate(43 48) rotate(-20) scale(.86)" />
      <Path d={EGG} fill={paint.paleSky} transform="translate(77 48) rotate(20) scale(.86)" />
      <Path d={EGG} fill={paint.white} transform="translate(60 42) scale(1.04)" />
      <Path d="M34 51Q60 60 86 51C97 57 88 83 60 83C32 83 23 57 34 51Z" fill={paint.bark} />
      <G fill="none" strokeLinecap="round" strokeWidth={4.2}>
        <Path d="M26 56Q44 76 78 77M94 57Q76 76 41 77M48 81Q60 85 72 81" stroke={paint.straw} />
        <Path
          d="M29 49Q52 67 91 65M91 49Q68 67 29 65M38 53Q60 58 82 53M34 71Q50 74 62 71M66 73Q78 73 86 70"
          stroke={paint.amber}
        />
      </G>
    </G>
  );
}
