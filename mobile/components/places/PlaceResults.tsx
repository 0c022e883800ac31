import type { Point } from '@nestwick/contract';
import { NotLoaded } from '@/components/common/NotLoaded';
import { Placeholder } from '@/components/common/Placeholder';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import type { Destination } from '@/lib/places/destination';
import { useOffline } from '@/stores/connection';
import { DestinationList } from './DestinationList';
import { PositionResult } from './PositionResult';
import { SearchNotice } from './SearchNotice';

interface Props {
  text: string;
  near: Point;
  onChoose: (destination: Destination) => void;
}

export function PlaceResults({ text, near, onChoose }: Props) {
  const { position, isHalfPosition, query, recent } = usePlaceSearch(text, near);
  const isOffline = useOffline();

  if (position) return <PositionResult position={position} onChoose={onChoose} />;
  if (isHalfPosition) {
    return <SearchNotice text="Type the latitude and then the longitude, as in 41.63, -70.62." />;
  }

  // The last keystroke's places stay while the next ones load, unless none are likely to come.
  const isStale = query.isPlaceholderData && (isOffline || query.data.length === 0);
  if (query.data && !isStale) {
    return query.data.length > 0 ? (
      <DestinationList label="Places" destinations={query.data} onChoose={onChoose} />
    ) : (
      <Placeholder
        title="No places found"
        text="Try the nearest town or its ZIP code, then drag the map."
      />
    );
  }

  return (
    <>
      {isOffline && (
        <SearchNotice
          tone="waiting"
          title="Place names need a connection"
          text="Recent places, coordinates and map links work without one."
        />
      )}
      <DestinationList label="Recent places" destinations={recent} onChoose={onChoose} />
      {!isOffline && <NotLoaded query={query} subject="places" />}
    </>
  );
}
