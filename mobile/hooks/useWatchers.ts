import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { postKeys } from '@/lib/cache/postCache';
import { KEPT_OFFLINE, pagedQuery } from '@/lib/cache/queryClient';
import { socialKeys } from '@/lib/social/cache';
import { getWatcher, listWatcherPosts, searchWatchers } from '@/services/api/watchers';
import { useIsSettled } from './useIsSettled';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const TYPING_PAUSE_MS = 150;

export const useWatcherSearch = (name: string) =>
  useInfiniteQuery({
    ...pagedQuery(socialKeys.watchers('named', name), (cursor, signal) =>
      searchWatchers(name, cursor, signal),
    ),
    enabled: useIsSettled(name, TYPING_PAUSE_MS),
    placeholderData: keepPreviousData,
  });

export function useWatcher(id: string) {
  const queryKey = socialKeys.watchers('one', id);
  useRefetchOnFocus(queryKey);
  return useQuery({ queryKey, queryFn: ({ signal }) => getWatcher(id, signal), ...KEPT_OFFLINE });
}

export const useWatcherPosts = (id: string) =>
  useInfiniteQuery(
    pagedQuery(postKeys.list('watcher', id), (cursor, signal) =>
      listWatcherPosts(id, cursor, signal),
    ),
  );
