import type { MapFilter } from '@nestwick/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlusIcon } from '@/assets/icon/common/PlusIcon';
import { IconButton } from '@/components/common/IconButton';
import { PLACE_SEARCH_HEIGHT, PlaceSearch } from '@/components/places/PlaceSearch';
import type { MapPilot } from '@/lib/map/mapPilot';
import { useOffline } from '@/stores/connection';
import { radius, scaledStyles, shadows, space } from '@/theme';
import { FilterChips } from './FilterChips';
import { MapNotice } from './MapNotice';
import { SHEET_PEEK } from './SheetHeader';

interface Props {
  pilot: MapPilot;
  query: UseQueryResult;
  filter: MapFilter;
  onFilter: (filter: MapFilter) => void;
  /** The sheet, which rises over the buttons and stays under the search results. */
  children: ReactNode;
}

export function BrowseControls({ pilot, query, filter, onFilter, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The banner already says so, and the map reloads when the signal is back.
  const isOffline = useOffline();
  return (
    <>
      <View style={[styles.top, { top: insets.top + PLACE_SEARCH_HEIGHT }]}>
        <FilterChips filter={filter} onChange={onFilter} />
        {query.isError && !query.isFetching && !isOffline && (
          <View style={styles.failure}>
            <MapNotice
              tone="danger"
              text="Couldn’t load the pins"
              action={{ label: 'Try again', onPress: query.refetch }}
            />
          </View>
        )}
      </View>
      <IconButton
        icon={PlusIcon}
        label="Drop a pin"
        look="fab"
        onPress={() => pilot.startPlacing()}
        style={styles.fab}
      />
      {children}
      <PlaceSearch near={pilot.center} onChoose={pilot.steerTo} />
    </>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  top: {
    position: 'absolute',
    left: 16,
    right: 16,
    gap: 8,
    paddingTop: 8,
    pointerEvents: 'box-none',
  },
  failure: { borderRadius: radius.small, boxShadow: shadows.floating },
  fab: { position: 'absolute', right: size(space.gutter), bottom: SHEET_PEEK + 30 },
}));
