import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';

// Open in the middle, so that the spot itself is never covered.
const SIGHT =
  'M11 32a21 21 0 1 0 42 0a21 21 0 1 0-42 0M32 4v14M32 46v14M4 32h14M46 32h14M32 32h.01';

export function Crosshair() {
  return (
    <View style={styles.overMap}>
      <View role="img" aria-label="Crosshair">
        <Svg width={64} height={64} fill="none" strokeLinecap="round" aria-hidden>
          <Path d={SIGHT} stroke={colors.surface} strokeWidth={6} />
          <Path d={SIGHT} stroke={colors.ink} strokeWidth={2.5} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overMap: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
