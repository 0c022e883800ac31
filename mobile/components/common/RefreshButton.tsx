import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ReloadIcon } from '@/assets/icon/common/ReloadIcon';
import { toastError } from '@/lib/toast';
import { IconButton } from './IconButton';

interface Props {
  query: UseInfiniteQueryResult;
}

/** Pulling a list down refreshes it too, but not with a mouse or a screen reader. */
export function RefreshButton({ query }: Props) {
  return (
    <IconButton
      icon={ReloadIcon}
      label="Refresh"
      look="ringed"
      disabled={query.isRefetching}
      onPress={() => query.refetch({ throwOnError: true }).catch(toastError)}
    />
  );
}
