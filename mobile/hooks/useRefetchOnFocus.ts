import type { QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { queryClient } from '@/lib/cache/queryClient';
import { useSteadyCallback } from './useSteadyCallback';

/** Screens stay mounted under others, so coming back to one has to ask for what has gone stale. */
export function useRefetchOnFocus(queryKey: QueryKey) {
  const navigation = useNavigation();
  const refetch = useSteadyCallback(() =>
    queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false }),
  );
  // By listener, so that leaving a screen doesn't redraw it.
  useEffect(() => {
    if (navigation.isFocused()) void refetch();
    return navigation.addListener('focus', () => refetch());
  }, [navigation, refetch]);
}
