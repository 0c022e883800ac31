import type { Pin } from '@nestwick/contract';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ClockIcon } from '@/assets/icon/common/ClockIcon';
import { KINDS, VISIBILITIES } from '@/components/post/wording';
import { mediaUri } from '@/lib/mediaUri';
import { colors, radius } from '@/theme';

interface Props extends Pick<Pin, 'kind' | 'visibility' | 'thumbUrl'> {
  isWaiting: boolean;
}

export const PHOTO_PIN_SIZE = { width: 60, height: 64 };

// A circle of 48 around (30, 29) that runs out to a point at the bottom.
const OUTLINE = 'M23.5 52.1a24 24 0 1 1 13 0L30 61.5z';

export const PhotoPin = memo(function PhotoPin({ kind, visibility, thumbUrl, isWaiting }: Props) {
  const { icon: KindIcon } = KINDS[kind];
  const { icon: VisibilityIcon } = VISIBILITIES[visibility];
  const ring = colors[visibility];
  return (
    <View style={styles.pin}>
      <Svg {...PHOTO_PIN_SIZE} aria-hidden>
        <Path
          d={OUTLINE}
          stroke={colors.black}
          strokeOpacity={0.1}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d={OUTLINE} stroke={colors.surface} strokeWidth={4} strokeLinejoin="round" />
        <Path d={OUTLINE} fill={ring} />
      </Svg>
      <View style={styles.photo}>
        <KindIcon color={ring} />
        {thumbUrl && (
          <Image
            accessibilityLabel=""
            source={mediaUri(thumbUrl)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={[styles.badge, styles.right, { backgroundColor: ring }]}>
        <VisibilityIcon size={12} color={colors.surface} />
      </View>
      {isWaiting && (
        <View style={[styles.badge, styles.waiting]}>
          <ClockIcon size={13} color={colors.ink} />
        </View>
      )}
    </View>
  );
});

const round = {
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  pin: { ...PHOTO_PIN_SIZE, pointerEvents: 'none' },
  photo: {
    ...round,
    left: 9,
    top: 8,
    width: 42,
    height: 42,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  badge: { ...round, top: 1, width: 21, height: 21, borderWidth: 1.5, borderColor: colors.surface },
  right: { right: 0 },
  waiting: { left: 0, backgroundColor: colors.amber },
});
