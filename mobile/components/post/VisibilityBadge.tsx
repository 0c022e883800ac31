import type { Visibility } from '@nestwick/contract';
import { Badge } from '@/components/common/Badge';
import { VISIBILITIES } from './wording';

interface Props {
  visibility: Visibility;
}

export function VisibilityBadge({ visibility }: Props) {
  return <Badge tone={visibility} {...VISIBILITIES[visibility]} />;
}
