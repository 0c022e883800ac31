import type { ReactNode } from 'react';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';
import { useIsSuspended } from '@/hooks/useIsSuspended';
import { SupportButton } from './SupportButton';
import { SUSPENSION } from './wording';

interface Props {
  /** For the screen that a suspended account gets in place of the children. */
  header: ReactNode;
  children: ReactNode;
}

export function UnlessSuspended({ header, children }: Props) {
  if (!useIsSuspended()) return children;
  return (
    <Screen header={header}>
      <Placeholder {...SUSPENSION}>
        <SupportButton />
      </Placeholder>
    </Screen>
  );
}
