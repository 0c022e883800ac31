import type { PublicProfile } from '@nestwick/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { PersonIcon } from '@/assets/icon/common/PersonIcon';
import { pictureSource } from '@/lib/mediaUri';
import { colors, radius } from '@/theme';
import { Text } from './Text';

interface Props {
  profile: Pick<PublicProfile, 'displayName' | 'photoUrl'>;
  size: number;
}

/** The initial lies under the photo, and shows while that loads or if there is none. */
export function Avatar({ profile: { displayName, photoUrl }, size }: Props) {
  const [initial] = displayName.trim().toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initial ? (
        <Text
          variant="title"
          color="blue"
          allowFontScaling={false}
          style={{ fontSize: size * 0.46, lineHeight: size }}
        >
          {initial}
        </Text>
      ) : (
        <PersonIcon size={size * 0.46} color={colors.blue} />
      )}
      {photoUrl && (
        <Image
          accessibilityLabel=""
          source={pictureSource(photoUrl)}
          recyclingKey={displayName}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.blueTint,
  },
});
