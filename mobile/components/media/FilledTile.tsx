import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { CloseIcon } from '@/assets/icon/common/CloseIcon';
import { ClipIcon } from '@/assets/icon/post/ClipIcon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { formatSeconds } from '@/lib/media/formatSeconds';
import { pictureSource } from '@/lib/mediaUri';
import { colors, radius, TOUCH_TARGET } from '@/theme';
import { useTile } from './tile';

interface Props {
  noun: 'photo' | 'video';
  uri: string | null;
  seconds?: number | null;
  onReplace: () => void;
  onRemove: () => void;
}

export function FilledTile({ noun, uri, seconds, onReplace, onRemove }: Props) {
  const { tile } = useTile();
  return (
    <View style={styles.frame}>
      <Tappable
        aria-label={`Replace ${noun}`}
        onPress={() => onReplace()}
        style={[tile, styles.picture]}
      >
        {!!uri && (
          <Image
            accessibilityLabel=""
            source={pictureSource(uri)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!!seconds && (
          <View style={styles.length}>
            <ClipIcon size={14} color={colors.surface} />
            <Text variant="tab" color="surface" tabular>
              {formatSeconds(seconds)}
            </Text>
          </View>
        )}
      </Tappable>
      <Tappable aria-label={`Remove ${noun}`} onPress={() => onRemove()} style={styles.remove}>
        <View style={styles.cross}>
          <CloseIcon size={14} color={colors.surface} />
        </View>
      </Tappable>
    </View>
  );
}

const OVERHANG = 16;

const styles = StyleSheet.create({
  // Android passes no touch to the part of a button that lies outside its parent.
  frame: {
    marginTop: -OVERHANG,
    marginRight: -OVERHANG / 2,
    paddingTop: OVERHANG,
    paddingRight: OVERHANG,
  },
  picture: { overflow: 'hidden', backgroundColor: colors.blueTint },
  length: {
    position: 'absolute',
    left: 5,
    bottom: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
});
