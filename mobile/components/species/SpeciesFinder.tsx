import { tidyLine } from '@nestwick/contract';
import { speciesIndex, UNKNOWN_BIRD } from '@nestwick/contract/species';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Placeholder } from '@/components/common/Placeholder';
import { SearchPill } from '@/components/common/SearchPill';
import { useIsSettled } from '@/hooks/useIsSettled';
import { suggestSpecies, typedInFull } from '@/lib/species/suggestions';
import { useRecentSpecies } from '@/stores/recentSpecies';
import { scaledStyles, space } from '@/theme';
import { OwnWordsRow } from './OwnWordsRow';
import { SpeciesRow } from './SpeciesRow';

interface Props {
  initialText: string;
  onChoose: (name: string) => void;
}

// The rows that a keyboard covers wait for a pause in the typing.
const ROWS_ABOVE_KEYBOARD = 6;
const TYPING_PAUSE_MS = 400;

export function SpeciesFinder({ initialText, onChoose }: Props) {
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const { names: recent } = useRecentSpecies();
  const [typed, setTyped] = useState(initialText === UNKNOWN_BIRD ? '' : initialText);
  const text = tidyLine(typed);
  const suggestions = suggestSpecies(text, recent);
  const named = typedInFull(text, suggestions);
  const isAtRest = useIsSettled(text, TYPING_PAUSE_MS);
  const shown = isAtRest ? suggestions : suggestions.slice(0, ROWS_ABOVE_KEYBOARD);

  // The index is built while the keyboard rises, so the first keystroke is as quick as the rest.
  useEffect(() => {
    const timer = setTimeout(speciesIndex);
    return () => clearTimeout(timer);
  }, []);

  function type(next: string) {
    setTyped(next);
    if (isAtRest) list.current?.scrollTo({ y: 0, animated: false });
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
      <ScrollView
        ref={list}
        role="group"
        aria-label="Suggestions"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      >
        {shown.length === 0 && empty}
        {shown.map((suggestion, position) => (
          // By position, so that a keystroke rewrites the rows in view and mounts none.
          <SpeciesRow
            key={position}
            suggestion={suggestion}
            isRecent={recent.includes(suggestion.name)}
            onChoose={onChoose}
          />
        ))}
      </ScrollView>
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
