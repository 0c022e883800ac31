import type { Point } from '@nestwick/contract';
import { useMutation } from '@tanstack/react-query';
import { memo, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchPill } from '@/components/common/SearchPill';
import { useBackButton } from '@/hooks/useBackButton';
import { bestDestination } from '@/hooks/usePlaceSearch';
import { cameraOn, type Destination } from '@/lib/places/destination';
import type { Camera } from '@/services/device/mapView';
import { rememberPlace } from '@/stores/recentPlaces';
import { colors, shadows, space, TOUCH_TARGET } from '@/theme';
import { PlaceResults } from './PlaceResults';
import { RecentPlaces } from './RecentPlaces';

interface Props {
  /** The middle of the map. It is read when the search opens, so a pan renders nothing here. */
  near: () => Point;
  onChoose: (camera: Camera) => void;
  /** Stands beside the pill while the search is closed. */
  leading?: ReactNode;
}

const GAP = 8;
// Room for the longest map links.
const LONGEST_TEXT = 2000;

/** How far below the safe area's top the closed pill ends. */
export const PLACE_SEARCH_HEIGHT = GAP + TOUCH_TARGET;

/** Lies over a map: a pill at its top, which opens to cover it. */
export const PlaceSearch = memo(function PlaceSearch({ near, onChoose, leading }: Props) {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [openedAt, setOpenedAt] = useState<Point | null>(null);
  const submission = useMutation({ mutationFn: () => bestDestination(text, openedAt ?? near()) });

  function type(next: string) {
    // A late answer to the search key must not move the map.
    submission.reset();
    setText(next);
  }

  function close() {
    Keyboard.dismiss();
    type('');
    setOpenedAt(null);
  }

  function choose(destination?: Destination) {
    if (!destination) return;
    close();
    rememberPlace(destination);
    onChoose(cameraOn(destination));
  }

  useBackButton(openedAt !== null, close);

  return (
    <View
      accessibilityViewIsModal={openedAt !== null}
      style={[StyleSheet.absoluteFill, openedAt ? styles.open : styles.closed]}
    >
      <View style={[styles.bar, { marginTop: insets.top + GAP }]}>
        {!openedAt && leading}
        <SearchPill
          label="Search places or coordinates"
          placeholder="Place or coordinates"
          value={text}
          maxLength={LONGEST_TEXT}
          onChangeText={type}
          onFocus={() => setOpenedAt(openedAt ?? near())}
          onSubmitEditing={() => submission.mutate(undefined, { onSuccess: choose })}
          onBack={openedAt ? close : undefined}
          style={[styles.pill, !openedAt && styles.floating]}
        />
      </View>
      {openedAt && (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          {text.trim() ? (
            <PlaceResults text={text} near={openedAt} onChoose={choose} />
          ) : (
            <RecentPlaces onChoose={choose} />
          )}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  closed: { pointerEvents: 'box-none' },
  open: { gap: 12, backgroundColor: colors.surface },
  bar: { flexDirection: 'row', gap: GAP, marginHorizontal: space.card },
  pill: { flex: 1 },
  floating: { boxShadow: shadows.floating },
});
