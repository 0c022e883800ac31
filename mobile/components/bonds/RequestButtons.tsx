import type { Watcher } from '@nestwick/contract';
import { TaskButton } from '@/components/common/TaskButton';
import { requestBond } from '@/lib/social/bonds';
import { BondButtons } from './BondButtons';

interface Props {
  watcher: Watcher;
}

/** Sends, cancels or answers a request, as befits how the viewer stands to this watcher. */
export function RequestButtons({ watcher }: Props) {
  const { id, displayName, bondId, bondStatus, awaitsMyAnswer } = watcher;
  if (bondStatus === 'bonded') return null;
  if (bondId)
    return (
      <BondButtons
        list={awaitsMyAnswer ? 'incoming' : 'outgoing'}
        bondId={bondId}
        other={watcher}
      />
    );
  return (
    <TaskButton
      key={id}
      small
      label="Request"
      spokenLabel={`Request a bond with ${displayName}`}
      task={() => requestBond(id)}
    />
  );
}
