import { type ComponentType, memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';

export interface IconProps {
  size?: number;
  color?: string;
  fill?: string;
}

export type Icon = ComponentType<IconProps>;

/** An icon from one outline on a 24-point grid. */
export const strokeIcon = (outline: string): Icon =>
  memo(function StrokeIcon({ size = 24, color = colors.ink, fill = 'none' }: IconProps) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" style={rigid} aria-hidden>
        <Path
          d={outline}
          fill={fill}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  });

const rigid = { flexShrink: 0 };
