import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/theme';

export const POSITION_DOT_SIZE = { width: 22, height: 22 };

export function PositionDot() {
  return (
    <Svg {...POSITION_DOT_SIZE} aria-hidden>
      <Circle cx={11} cy={11} r={10.5} fill={colors.black} opacity={0.14} />
      <Circle cx={11} cy={11} r={8} fill={colors.blue} stroke={colors.surface} strokeWidth={3} />
    </Svg>
  );
}
