import type { Watcher } from '@nestwick/contract';
import { useState } from 'react';
import { DotsIcon } from '@/assets/icon/common/DotsIcon';
import { FlagIcon } from '@/assets/icon/settings/FlagIcon';
import { SilenceIcon } from '@/assets/icon/settings/SilenceIcon';
import { RingsIcon } from '@/assets/icon/tab/RingsIcon';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { ReportForm } from '@/components/safety/ReportForm';
import { changeBond } from '@/lib/social/bonds';
import { muteWatcher } from '@/lib/social/mutes';
import { toastError } from '@/lib/toast';

interface Props {
  watcher: Watcher;
}

export function WatcherMenu({ watcher }: Props) {
  const [showing, setShowing] = useState<'choices' | 'report' | null>(null);
  const close = () => setShowing(null);
  const closeAfter = (task: Promise<void>) => task.catch(toastError).finally(close);
  const bondId = watcher.bondStatus === 'bonded' ? watcher.bondId : null;

  const choices = (
    <>
      <Row icon={FlagIcon} title="Report profile" onPress={() => setShowing('report')} />
      {!watcher.mutedByMe && (
        <Row
          icon={SilenceIcon}
          title="Mute"
          trailing={null}
          onPress={() => closeAfter(muteWatcher(watcher))}
        />
      )}
      {!!bondId && (
        <Row
          icon={RingsIcon}
          title="Remove bond"
          color="danger"
          trailing={null}
          onPress={() => closeAfter(changeBond(bondId, watcher, 'remove'))}
        />
      )}
    </>
  );

  return (
    <>
      <IconButton
        icon={DotsIcon}
        label="More actions"
        look="ringed"
        onPress={() => setShowing('choices')}
      />
      {showing && (
        <Sheet
          title={showing === 'report' ? 'Report profile' : watcher.displayName}
          onClose={close}
        >
          {showing === 'report' ? (
            <ReportForm target={{ targetType: 'profile', targetId: watcher.id }} onSent={close} />
          ) : (
            choices
          )}
        </Sheet>
      )}
    </>
  );
}
