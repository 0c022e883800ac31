import type { QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { queryClient } from '@/lib/cache/queryClient';

/** Screens stay mounted under others, so coming back to one has to ask for what has gone stale. */
export function useRefetchOnFocus(queryKey: QueryKey) {
  const focused = useIsFocused();
  const refetch = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false }),
  );
  useEffect(() => {
    if (focused) void refetch();
  }, [focused]);
}
