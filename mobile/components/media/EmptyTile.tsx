import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Icon } from '@/assets/icon/strokeIcon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { colors, radius } from '@/theme';
import { useTile } from './tile';

interface Props {
  icon: Icon;
  label: string;
  /** What a press does, for screen readers. */
  action: string;
  tag?: string;
  busy?: boolean;
  invalid?: boolean;
  onPress: () => void;
}

export function EmptyTile({ icon: Glyph, label, action, tag, busy, invalid, onPress }: Props) {
  const { tile } = useTile();
  return (
    <Tappable
      aria-label={action}
      aria-busy={busy}
      accessibilityHint={tag}
      onPress={() => onPress()}
      style={[tile, styles.dashed, invalid && styles.invalid]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.blue} style={styles.spinner} />
      ) : (
        <Glyph color={colors.blue} />
      )}
      <Text variant="captionStrong" color="blue">
        {label}
      </Text>
      {tag !== undefined && (
        <View style={styles.tag}>
          <Text variant="tab">{tag}</Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  dashed: {
    gap: 4,
    padding: 4,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  invalid: { borderColor: colors.danger },
  spinner: { height: 24 },
  tag: {
    position: 'absolute',
    top: -10,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
});
