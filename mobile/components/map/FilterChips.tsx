import type { MapFilter } from '@nestwick/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { colors, radius, scaledStyles, shadows, TOUCH_TARGET } from '@/theme';

interface Props {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

const AUTHORS = [
  { from: 'everyone', label: 'Everyone' },
  { from: 'bonds', label: 'Bonds' },
  { from: 'mine', label: 'Mine' },
] as const;

const KINDS = [
  { kind: 'nest', label: 'Nests' },
  { kind: 'sighting', label: 'Sightings' },
] as const;

export const FilterChips = memo(function FilterChips({ filter, onChange }: Props) {
  const styles = useStyles();
  const look = (chosen: boolean) => ({ chosen, style: [styles.chip, !chosen && styles.unchosen] });
  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label="Whose posts"
        style={[styles.group, { flexGrow: AUTHORS.length }]}
      >
        {AUTHORS.map(({ from, label }) => (
          <Chip
            key={from}
            label={label}
            {...look(filter.from === from)}
            onPress={() => onChange({ ...filter, from })}
          />
        ))}
      </View>
      <View
        role="group"
        aria-label="Only one kind"
        style={[styles.group, { flexGrow: KINDS.length }]}
      >
        {KINDS.map(({ kind, label }) => (
          <Chip
            key={kind}
            role="checkbox"
            label={label}
            {...look(filter.kind === kind)}
            onPress={() => onChange({ ...filter, kind: filter.kind === kind ? undefined : kind })}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: size(7), pointerEvents: 'box-none' },
  group: {
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  chip: { flexGrow: 1, minWidth: TOUCH_TARGET, paddingHorizontal: 4 },
  unchosen: { borderColor: colors.surface },
}));
