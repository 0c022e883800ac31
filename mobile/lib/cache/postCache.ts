import type { Markers, Page, Pin, Post } from '@nestwick/contract';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { itemsOf, KEPT_OFFLINE, queryClient } from './queryClient';

export type PostPages = InfiniteData<Page<Post>>;

/** Every query that holds posts takes its key from here, so that one change reaches them all. */
export const postKeys = {
  all: ['posts'],
  /** Holds a Post. */
  one: (...id: [string] | []) => ['posts', 'one', ...id],
  /** Holds PostPages. */
  list: (...name: unknown[]) => ['posts', 'list', ...name],
  /** Holds Markers, with any further fields. */
  markers: (...region: unknown[]) => ['posts', 'markers', ...region],
};

export const JOURNAL_KEY = postKeys.list('journal');

export const isJournal = ({ queryKey }: Pick<Query, 'queryKey'>) =>
  JOURNAL_KEY.every((part, index) => part === queryKey[index]);

queryClient.setQueryDefaults(postKeys.all, KEPT_OFFLINE);

/** The latest revision that any query holds. */
export function findCachedPost(id: string): Post | undefined {
  let latest = queryClient.getQueryData<Post>(postKeys.one(id));
  for (const [, pages] of queryClient.getQueriesData<PostPages>({ queryKey: postKeys.list() })) {
    for (const { items } of pages?.pages ?? []) {
      const post = items.find((item) => item.id === id);
      if (post && (!latest || post.revision > latest.revision)) latest = post;
    }
  }
  return latest;
}

// Keeps each query's age, and leaves alone those that `change` gives back unchanged.
function rewrite<Data>(queryKey: unknown[], change: (data: Data) => Data) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = query.state.data && change(query.state.data as Data);
    if (data !== query.state.data) query.setState({ data });
  }
}

function rewriteLists(concerns: (post: Post) => boolean, change: (posts: Post[]) => Post[]) {
  const holdsOne = (page: Page<Post>) => page.items.some(concerns);
  rewrite<PostPages>(postKeys.list(), (data) =>
    data.pages.some(holdsOne)
      ? {
          ...data,
          pages: data.pages.map((page) =>
            holdsOne(page) ? { ...page, items: change(page.items) } : page,
          ),
        }
      : data,
  );
}

function rewritePins(concerns: (pin: Pin) => boolean, change: (pins: Pin[]) => Pin[]) {
  rewrite<Markers>(postKeys.markers(), (data) =>
    data.pins.some(concerns) ? { ...data, pins: change(data.pins) } : data,
  );
}

export const pinOf = ({
  id,
  ownerId,
  lat,
  lng,
  kind,
  species,
  visibility,
  thumbUrl,
}: Post): Pin => ({ id, ownerId, lat, lng, kind, species, visibility, thumbUrl });

export function patchCachedPost(id: string, fields: Partial<Post>) {
  const patch = (post: Post) => (post.id === id ? { ...post, ...fields } : post);
  rewrite(postKeys.one(id), patch);
  rewriteLists(
    (post) => post.id === id,
    (posts) => posts.map(patch),
  );
}

/** Puts the server's answer to a save wherever the post shows. */
export function cacheOwnPost(post: Post) {
  const isIt = ({ id }: { id: string }) => id === post.id;
  queryClient.setQueryData(postKeys.one(post.id), post);
  patchCachedPost(post.id, post);
  rewritePins(isIt, (pins) => pins.map((pin) => (isIt(pin) ? pinOf(post) : pin)));
  rewrite<PostPages>(JOURNAL_KEY, (data) =>
    itemsOf(data).some(isIt)
      ? data
      : {
          ...data,
          pages: data.pages.map((page, index) =>
            index ? page : { ...page, items: [post, ...page.items] },
          ),
        },
  );
}

/** For posts that are gone, or that this watcher may no longer see. */
export function dropCachedPosts(matches: (post: Pin) => boolean) {
  const without = <Item extends Pin>(items: Item[]) => items.filter((item) => !matches(item));
  rewriteLists(matches, without);
  rewritePins(matches, without);
  rewrite<Post | undefined>(postKeys.one(), (post) => (post && matches(post) ? undefined : post));
}

async function refetchAfresh(isOutdated: (query: Query) => boolean) {
  const outdated = new Set(
    queryClient.getQueryCache().findAll({ queryKey: postKeys.all, predicate: isOutdated }),
  );
  const filters = { predicate: (query: Query) => outdated.has(query) };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

// The journal can be long, and saves keep it current, so it is left alone when at rest.
const isJournalUnderWay = (query: Query) =>
  isJournal(query) && (!query.state.data || query.state.fetchStatus !== 'idle');

/** A reply already under way may predate a save, and would undo it on screen. */
export const restartJournalFetch = () => refetchAfresh(isJournalUnderWay);

/** Fetches again what is on screen, and abandons replies under way. */
export const refetchPosts = () =>
  refetchAfresh((query) => !isJournal(query) || isJournalUnderWay(query));
