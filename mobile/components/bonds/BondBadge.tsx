import type { Watcher } from '@nestwick/contract';
import { ClockIcon } from '@/assets/icon/common/ClockIcon';
import { RingsIcon } from '@/assets/icon/tab/RingsIcon';
import { Badge } from '@/components/common/Badge';

interface Props {
  status: Watcher['bondStatus'];
}

const BADGES = {
  none: { label: 'Not bonded', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'waiting', icon: ClockIcon },
  bonded: { label: 'Bonded', tone: 'info', icon: RingsIcon },
} as const;

export function BondBadge({ status }: Props) {
  return <Badge {...BADGES[status]} />;
}
