import type { Page } from '@nestwick/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { dropCachedPosts, refetchPosts } from '../cache/postCache';
import { queryClient } from '../cache/queryClient';

export const socialKeys = {
  all: ['social'],
  bonds: ['social', 'bonds'],
  watchers: (...which: string[]) => ['social', 'watchers', ...which],
  comments: (...postId: [string] | []) => ['social', 'comments', ...postId],
  mutes: ['social', 'mutes'],
  cases: ['social', 'cases'],
};

export const refresh = (...keys: QueryKey[]) =>
  Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

export const refreshBonds = () => refresh(socialKeys.bonds, socialKeys.watchers());

/** Those that this watcher may still see come back from the server. */
export function forgetPostsOf(ownerId: string) {
  dropCachedPosts((post) => post.ownerId === ownerId);
  void refetchPosts();
}

export function editPages<Item>(
  queryKey: QueryKey,
  edit: (items: Item[], isLastPage: boolean) => Item[],
) {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: edit(page.items, page === data.pages.at(-1)),
        })),
      },
  );
}

/** Takes items out at once, and then fetches the list again. */
export function dropFromPages<Item>(queryKey: QueryKey, isGone: (item: Item) => boolean) {
  editPages<Item>(queryKey, (items) => items.filter((item) => !isGone(item)));
  void refresh(queryKey);
}
