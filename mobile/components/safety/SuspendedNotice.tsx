import { Notice } from '@/components/common/Notice';
import { useIsSuspended } from '@/hooks/useIsSuspended';
import { SupportButton } from './SupportButton';
import { SUSPENSION } from './wording';

export function SuspendedNotice() {
  if (!useIsSuspended()) return null;
  return (
    <Notice tone="waiting" {...SUSPENSION}>
      <SupportButton />
    </Notice>
  );
}
