import { memo } from 'react';
import { View } from 'react-native';
import { ClockIcon } from '@/assets/icon/common/ClockIcon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import type { Suggestion } from '@/lib/species/suggestions';
import { colors, scaledStyles, space } from '@/theme';

interface Props {
  suggestion: Suggestion;
  isRecent: boolean;
  onChoose: (name: string) => void;
}

export const SpeciesRow = memo(function SpeciesRow({
  suggestion: { name, scientificName, code },
  isRecent,
  onChoose,
}: Props) {
  const styles = useStyles();
  return (
    <Tappable onPress={() => onChoose(name)} style={styles.row}>
      <View style={styles.names}>
        <Text variant="title">{name}</Text>
        <Text variant="secondary" color="muted">
          {scientificName ?? 'In your own words'}
        </Text>
      </View>
      {isRecent && <ClockIcon size={18} color={colors.border} />}
      <Text variant="captionStrong" color="muted" style={styles.code}>
        {code}
      </Text>
    </Tappable>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  row: {
    minHeight: size(64),
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(6),
    paddingHorizontal: size(space.gutter),
    paddingVertical: size(10),
    borderBottomWidth: 1,
    borderColor: colors.canvas,
  },
  names: { flex: 1 },
  code: { minWidth: 44, textAlign: 'right' },
}));
