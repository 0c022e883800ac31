import { tidyLine } from '@nestwick/contract';
import { speciesIndex, UNKNOWN_BIRD } from '@nestwick/contract/species';
import { useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Placeholder } from '@/components/common/Placeholder';
import { SearchPill } from '@/components/common/SearchPill';
import { suggestSpecies, typedInFull, type Suggestion } from '@/lib/species/suggestions';
import { useRecentSpecies } from '@/stores/recentSpecies';
import { scaledStyles, space } from '@/theme';
import { OwnWordsRow } from './OwnWordsRow';
import { SpeciesRow } from './SpeciesRow';

interface Props {
  initialText: string;
  onChoose: (name: string) => void;
}

export function SpeciesFinder({ initialText, onChoose }: Props) {
  const styles = useStyles();
  const list = useRef<FlatList<Suggestion>>(null);
  const { names: recent } = useRecentSpecies();
  const [typed, setTyped] = useState(initialText === UNKNOWN_BIRD ? '' : initialText);
  const text = tidyLine(typed);
  const suggestions = suggestSpecies(text, recent);
  const named = typedInFull(text, suggestions);

  // The index is built while the keyboard rises, so the first keystroke is as quick as the rest.
  useEffect(() => {
    const timer = setTimeout(speciesIndex);
    return () => clearTimeout(timer);
  }, []);

  function type(next: string) {
    setTyped(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // The search key never guesses among several birds, since a wrong one would go on record.
  function submit() {
    const meant = named ?? (text && suggestions.length === 1 ? suggestions[0] : undefined);
    if (meant) onChoose(meant.name);
  }

  const empty = (
    <Placeholder
      title="No bird by that name"
      text="Check the spelling, or keep it as you typed it."
    >
      <Button label={UNKNOWN_BIRD} look="outline" small onPress={() => onChoose(UNKNOWN_BIRD)} />
    </Placeholder>
  );

  return (
    <>
      <SearchPill
        label="Search species"
        placeholder="Bird name or banding code"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        style={styles.pill}
      />
      <FlatList
        ref={list}
        role="group"
        aria-label="Suggestions"
        data={suggestions}
        // By position, so that a keystroke rewrites the rows in view and mounts none.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <SpeciesRow suggestion={item} isRecent={recent.includes(item.name)} onChoose={onChoose} />
        )}
        ListEmptyComponent={empty}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
      <View style={styles.footer}>
        <OwnWordsRow text={named ? '' : text} onChoose={onChoose} />
      </View>
    </>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  pill: { marginHorizontal: size(space.card), marginBottom: size(8) },
  footer: { paddingHorizontal: size(space.card), paddingVertical: size(space.listInset) },
}));
