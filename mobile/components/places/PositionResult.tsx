import type { TypedPosition } from '@nestwick/contract/places';
import { pointDestination, type Destination } from '@/lib/places/destination';
import { DestinationList } from './DestinationList';
import { SearchNotice } from './SearchNotice';

interface Props {
  position: TypedPosition;
  onChoose: (destination: Destination) => void;
}

export function PositionResult({ position, onChoose }: Props) {
  if (position.status === 'unreadable') {
    return (
      <SearchNotice
        title="That link or code holds no coordinates"
        text="Open it in your maps app, copy the coordinates and paste them here."
      />
    );
  }

  const point = position.status === 'inside' ? position.point : position.offer;
  return (
    <>
      {position.status === 'outside' && (
        <SearchNotice
          tone="danger"
          title="Outside supported area"
          text={
            point
              ? 'A minus sign may be missing, or the numbers swapped. Did you mean this spot?'
              : 'Nestwick covers the United States, its territories and their waters.'
          }
        />
      )}
      {point && (
        <DestinationList
          label="Places"
          destinations={[pointDestination(point)]}
          onChoose={onChoose}
        />
      )}
    </>
  );
}
