import { UNKNOWN_BIRD } from '@nestwick/contract/species';
import { memo, useState } from 'react';
import { ScrollView } from 'react-native';
import { MagnifierIcon } from '@/assets/icon/common/MagnifierIcon';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { FieldButton } from '@/components/common/FieldButton';
import { SpeciesSearch } from '@/components/species/SpeciesSearch';
import type { Changes } from '@/lib/posts/postEdit';
import { useRecentSpecies } from '@/stores/recentSpecies';
import { scaledStyles, space } from '@/theme';

interface Props {
  species: string;
  error?: string;
  onChange: (changes: Changes) => void;
}

const MOST_SHORTCUTS = 6;

export const SpeciesField = memo(function SpeciesField({ species, error, onChange }: Props) {
  const styles = useStyles();
  const [searching, setSearching] = useState(false);
  const [shortcuts] = useState(() => [
    ...useRecentSpecies.getState().names.slice(0, MOST_SHORTCUTS),
    UNKNOWN_BIRD,
  ]);

  function choose(name: string) {
    setSearching(false);
    onChange({ species: name });
  }

  return (
    <Field label="Species" error={error}>
      <FieldButton
        action="Choose species"
        icon={MagnifierIcon}
        value={species}
        placeholder="Name or banding code"
        invalid={!!error}
        onPress={() => setSearching(true)}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Recent species"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.shortcuts}
      >
        {shortcuts.map((name) => (
          <Chip
            key={name}
            label={name}
            chosen={name === species}
            onPress={() => choose(name)}
            style={styles.shortcut}
          />
        ))}
      </ScrollView>
      {searching && (
        <SpeciesSearch
          initialText={species}
          onChoose={choose}
          onClose={() => setSearching(false)}
        />
      )}
    </Field>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  edgeToEdge: { marginHorizontal: -size(space.gutter) },
  shortcuts: { gap: size(6), paddingHorizontal: size(space.gutter) },
  shortcut: { maxWidth: size(230) },
}));
