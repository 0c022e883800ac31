import { useInfiniteQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { Header } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { RefreshButton } from '@/components/common/RefreshButton';
import { Screen } from '@/components/common/Screen';
import { itemsOf, pagedQuery } from '@/lib/cache/queryClient';
import { socialKeys } from '@/lib/social/cache';
import { listCases } from '@/services/api/reports';
import { useMe } from '@/stores/session';
import { CaseCard } from './CaseCard';

export function ModerationScreen() {
  const isModerator = useMe().role === 'moderator';
  const queue = useInfiniteQuery({
    ...pagedQuery(socialKeys.cases, listCases),
    enabled: isModerator,
    staleTime: 0,
  });
  if (!isModerator) return <Redirect href="/settings" />;

  return (
    <Screen
      scrolls={false}
      header={<Header title="Moderation" action={<RefreshButton query={queue} />} />}
    >
      <PagedList
        query={queue}
        subject="the reports"
        data={itemsOf(queue.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CaseCard key={item.id} reported={item} />}
        empty={<Placeholder title="No open reports" text="New reports show here, oldest first." />}
      />
    </Screen>
  );
}
