import type { Page, Post } from '@nestwick/contract';
import { services } from '@/services/services';
import { shelf } from '../storage/shelf';
import { JOURNAL_KEY, type PostPages } from './postCache';
import { queryClient } from './queryClient';
import { storedLength } from './storedLength';

const withoutPictures = (page: Page<Post>): Page<Post> => ({
  ...page,
  items: page.items.map((post) => ({
    ...post,
    owner: { ...post.owner, bio: '', photoUrl: null },
    photoUrl: null,
    videoUrl: null,
    posterUrl: null,
    thumbUrl: null,
  })),
});

/** Gives up the oldest pages' picture links first, and only then the oldest pages. */
export function fitJournal(pages: Page<Post>[], room: number): Page<Post>[] {
  let excess = pages.reduce((sum, page) => sum + storedLength(page), -room);
  const oldestFirst = [...pages].reverse().map((page) => {
    if (excess <= 0) return page;
    const lighter = withoutPictures(page);
    excess -= storedLength(page) - storedLength(lighter);
    return lighter;
  });
  let used = 0;
  return oldestFirst.reverse().filter((page) => (used += storedLength(page)) <= room);
}

/** Loads the watcher's own journal, and gives a function that stores it again, a page a row. */
export async function restoreJournal(accountId: string) {
  const stored = shelf<Page<Post>>('cache', accountId, 'journal');
  let written = Object.values(await stored.read());
  if (written.length > 0) {
    const pageParams = [null, ...written.slice(0, -1).map((page) => page.nextCursor)];
    queryClient.setQueryData<PostPages>(
      JOURNAL_KEY,
      { pages: written, pageParams },
      { updatedAt: 0 },
    );
  }

  let lastSeen = queryClient.getQueryData<PostPages>(JOURNAL_KEY);
  return async function storeJournal() {
    const journal = queryClient.getQueryData<PostPages>(JOURNAL_KEY);
    if (!journal || journal === lastSeen) return;
    const pages = fitJournal(journal.pages, services().journalRoom);
    await Promise.all([
      ...written.slice(pages.length).map((_, index) => stored.remove(String(pages.length + index))),
      ...pages.map((page, index) => page !== written[index] && stored.write(String(index), page)),
    ]);
    [lastSeen, written] = [journal, pages];
  };
}
