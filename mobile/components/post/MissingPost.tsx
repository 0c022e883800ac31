import type { UseQueryResult } from '@tanstack/react-query';
import { Header } from '@/components/common/Header';
import { NotLoaded } from '@/components/common/NotLoaded';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';
import { hasCode } from '@/services/api/apiError';

interface Props {
  query: UseQueryResult;
}

export function MissingPost({ query }: Props) {
  const gone =
    query.isSuccess || hasCode(query.error, 'not_found') || hasCode(query.error, 'invalid');
  return (
    <Screen header={<Header title="Post" />}>
      {gone ? (
        <Placeholder
          title="This post isn’t available"
          text="It may have been deleted, or its author may have changed who sees it."
        />
      ) : (
        <NotLoaded query={query} subject="this post" />
      )}
    </Screen>
  );
}
