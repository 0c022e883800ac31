import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/theme';

/** Soft sky and amber circles that fill their parent, behind a screen's heading. */
export function Glow() {
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {(['sky', 'amber'] as const).map((name) => (
          <RadialGradient key={name} id={id + name}>
            <Stop offset={0.2} stopColor={colors[name]} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors[name]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Ellipse cx={12} cy={8} rx={72} ry={92} fill={`url(#${id}sky)`} />
      <Ellipse cx={96} cy={26} rx={52} ry={72} fill={`url(#${id}amber)`} />
    </Svg>
  );
}
