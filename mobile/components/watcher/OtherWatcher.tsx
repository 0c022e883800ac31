import { BondBadge } from '@/components/bonds/BondBadge';
import { RequestButtons } from '@/components/bonds/RequestButtons';
import { WHAT_A_BOND_SHARES } from '@/components/bonds/wording';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { NotLoaded } from '@/components/common/NotLoaded';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { useWatcher } from '@/hooks/useWatchers';
import { unmuteWatcher } from '@/lib/social/mutes';
import { hasCode } from '@/services/api/apiError';
import { scaledStyles, space } from '@/theme';
import { ProfileCard } from './ProfileCard';
import { WatcherMenu } from './WatcherMenu';
import { WatcherPosts } from './WatcherPosts';

interface Props {
  id: string;
}

export function OtherWatcher({ id }: Props) {
  const styles = useStyles();
  const query = useWatcher(id);
  const watcher = query.data;
  const isGone = hasCode(query.error, 'not_found') || hasCode(query.error, 'invalid');

  if (isGone || !watcher) {
    return (
      <Screen header={<Header title="Profile" />}>
        {isGone ? (
          <Placeholder title="This watcher isn’t available" text="They may have left Nestwick." />
        ) : (
          <NotLoaded query={query} subject="this profile" />
        )}
      </Screen>
    );
  }

  const isBonded = watcher.bondStatus === 'bonded';
  const showsPosts = isBonded && !watcher.mutedByMe;
  const card = (
    <ProfileCard profile={watcher} badge={<BondBadge status={watcher.bondStatus} />}>
      {watcher.bondStatus === 'pending' && (
        <Text variant="bodyStrong" centered>
          {watcher.awaitsMyAnswer
            ? 'They would like to bond with you.'
            : 'Your request is waiting for their answer.'}
        </Text>
      )}
      <RequestButtons watcher={watcher} />
      {!isBonded && (
        <Text variant="secondary" color="muted" centered>
          {WHAT_A_BOND_SHARES}
        </Text>
      )}
      {watcher.mutedByMe && (
        <Notice text="You have muted this watcher, so you don’t see their posts or comments.">
          <TaskButton small look="outline" label="Unmute" task={() => unmuteWatcher(watcher)} />
        </Notice>
      )}
    </ProfileCard>
  );

  return (
    <Screen
      scrolls={!showsPosts}
      header={<Header title="Profile" action={<WatcherMenu watcher={watcher} />} />}
      contentStyle={!showsPosts && styles.inset}
    >
      {showsPosts ? (
        <WatcherPosts id={id} whenEmpty="Their nests and sightings will show here.">
          {card}
        </WatcherPosts>
      ) : (
        card
      )}
    </Screen>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  inset: { paddingHorizontal: size(space.listInset) },
}));
