import type { BondLists, PublicProfile } from '@nestwick/contract';
import { TaskButton } from '@/components/common/TaskButton';
import { changeBond } from '@/lib/social/bonds';

interface Props {
  list: keyof BondLists;
  bondId: string;
  other: PublicProfile;
}

const BUTTONS = {
  incoming: [
    { action: 'decline', label: 'Decline', spoken: 'Decline request from', look: 'outline' },
    { action: 'accept', label: 'Accept', spoken: 'Accept request from', look: 'primary' },
  ],
  outgoing: [{ action: 'cancel', label: 'Cancel', spoken: 'Cancel request to', look: 'outline' }],
  bonded: [{ action: 'remove', label: 'Remove', spoken: 'Remove bond with', look: 'quiet' }],
} as const;

export function BondButtons({ list, bondId, other }: Props) {
  return BUTTONS[list].map(({ action, label, spoken, look }) => (
    <TaskButton
      key={bondId + action}
      small
      look={look}
      label={label}
      spokenLabel={`${spoken} ${other.displayName}`}
      task={() => changeBond(bondId, other, action)}
    />
  ));
}
