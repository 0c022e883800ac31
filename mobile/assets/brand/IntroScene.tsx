import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Bluebird } from '@/assets/brand/Bluebird';
import { NestWithEggs } from '@/assets/brand/NestWithEggs';
import { paint } from '@/assets/brand/palette';

const WIDTH = 390;
const HEIGHT = 360;

const TREES = [
  { x: 82, y: 243, scale: 0.9 },
  { x: 98, y: 246, scale: 0.65 },
  { x: 232, y: 246, scale: 0.55 },
  { x: 306, y: 250, scale: 0.8 },
  { x: 272, y: 312, scale: 1.1 },
];
const PINS = [
  { x: 128, y: 296, scale: 1.15 },
  { x: 268, y: 262, scale: 0.85 },
  { x: 160, y: 250, scale: 0.6 },
];
const LEAVES = [
  { x: 62, y: 168, turn: -165 },
  { x: 66, y: 170, turn: -105 },
  { x: 78, y: 175, turn: 140 },
  { x: 98, y: 181, turn: 115 },
  { x: 322, y: 150, turn: -125 },
  { x: 334, y: 132, turn: -10 },
  { x: 338, y: 120, turn: -120 },
  { x: 342, y: 110, turn: -60 },
  { x: 342, y: 170, turn: 60 },
  { x: 356, y: 165, turn: 15 },
  { x: 356, y: 165, turn: -45 },
];

/** A bluebird beside its nest, high over a river valley dotted with pins. */
export function IntroScene() {
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id="introView">
            <Circle cx={195} cy={182} r={166} />
          </ClipPath>
        </Defs>
        <Circle cx={195} cy={182} r={174} fill={paint.white} />
        <G clipPath="url(#introView)">
          <Rect width={WIDTH} height={HEIGHT} fill={paint.paleSky} />
          <Circle cx={170} cy={150} r={112} fill={paint.mist} opacity={0.6} />
          <Circle cx={170} cy={150} r={80} fill={paint.cream} />
          <Path d="M0 232Q70 190 150 220T290 212T390 220V360H0Z" fill={paint.sky} />
          <Path d="M0 250Q90 226 195 242T390 232V360H0Z" fill={paint.paleLeaf} />
          <Path d="M0 290Q90 258 200 290T390 276V360H0Z" fill={paint.leaf} opacity={0.55} />
          <Path
            d="M196 242C170 256 226 262 208 280C192 296 150 310 160 360H250C206 322 246 304 244 280C242 258 190 256 206 243Z"
            fill={paint.mist}
          />
          <Path
            d="M118 330Q148 312 128 298T128 268T160 252"
            fill="none"
            stroke={paint.white}
            strokeWidth={3}
            strokeDasharray="0.1 7"
            strokeLinecap="round"
          />
          {TREES.map(({ x, y, scale }) => (
            <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
              <Ellipse cy={-17} rx={9} ry={13} fill={paint.deepLeaf} />
              <Path d="M0 2V-14" stroke={paint.deepBlue} strokeWidth={2} strokeLinecap="round" />
            </G>
          ))}
        </G>
        {PINS.map(({ x, y, scale }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Ellipse rx={8} ry={2.5} fill={paint.deepBlue} opacity={0.25} />
            <Path d="M0 0C-6-7-13-13-13-22A13 13 0 0 1 13-22C13-13 6-7 0 0Z" fill={paint.blue} />
            <Path d="M0-30C4-30 6-24 6-21A6 6 0 0 1-6-21C-6-24-4-30 0-30Z" fill={paint.white} />
          </G>
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M66 104H100M78 94H92M238 52H276M246 42H260"
            stroke={paint.white}
            strokeWidth={14}
          />
          <Path
            d="M128 56Q135 52 140 60Q145 52 152 54M160 40Q165 37 168 43Q172 37 177 39"
            stroke={paint.blue}
            strokeWidth={2}
          />
          <Path d="M310 178Q326 150 342 110" stroke={paint.bark} strokeWidth={3.5} />
          <Path d="M62 168C130 202 260 194 356 165" stroke={paint.bark} strokeWidth={7} />
        </G>
        {LEAVES.map(({ x, y, turn }, index) => (
          <Path
            key={turn}
            d="M0 0Q13-13 32 0Q13 13 0 0Z"
            fill={index % 2 ? paint.leaf : paint.deepLeaf}
            transform={`translate(${x} ${y}) rotate(${turn})`}
          />
        ))}
        <G transform="translate(58 64) rotate(3) scale(1.46)">
          <NestWithEggs />
        </G>
        <G transform="translate(174 63) rotate(-4) scale(1.26)">
          <Bluebird />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
