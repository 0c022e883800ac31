import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { Text } from '@/components/common/Text';
import { WatcherRow } from '@/components/watcher/WatcherRow';
import { useWatcherSearch } from '@/hooks/useWatchers';
import { itemsOf } from '@/lib/cache/queryClient';
import { scaledStyles, space } from '@/theme';
import { BondBadge } from './BondBadge';
import { RequestButtons } from './RequestButtons';
import { WHAT_A_BOND_SHARES } from './wording';

interface Props {
  name: string;
}

export function WatcherResults({ name }: Props) {
  const styles = useStyles();
  const search = useWatcherSearch(name);
  const found = itemsOf(search.data);
  return (
    <PagedList
      query={search}
      subject="watchers"
      data={found}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        found.length > 0 ? (
          <Text variant="secondary" color="muted" style={styles.hint}>
            {WHAT_A_BOND_SHARES}
          </Text>
        ) : null
      }
      renderItem={({ item }) => (
        <WatcherRow profile={item} badge={<BondBadge status={item.bondStatus} />}>
          <RequestButtons watcher={item} />
        </WatcherRow>
      )}
      empty={
        <Placeholder
          title="No watchers found"
          text="Check the spelling, or try part of the name."
        />
      }
    />
  );
}

const useStyles = scaledStyles(({ size }) => ({
  hint: { paddingHorizontal: size(space.card), paddingTop: size(4), paddingBottom: size(12) },
}));
