import type { Post } from '@nestwick/contract';
import { useCallback, useMemo, useState } from 'react';
import { PlusIcon } from '@/assets/icon/common/PlusIcon';
import { Button } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';
import { useAddPostHere } from '@/hooks/useAddPostHere';
import { useJournal } from '@/hooks/useJournal';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useWhileInView } from '@/hooks/useWhileInView';
import { JOURNAL_KEY } from '@/lib/cache/postCache';
import { itemsOf } from '@/lib/cache/queryClient';
import { countPosts } from '@/lib/posts/allowance';
import { type JournalRow, journalRows } from '@/lib/posts/journalRows';
import { useDrafts } from '@/stores/drafts';
import { useOutbox } from '@/stores/outbox';
import { useMe } from '@/stores/session';
import { DraftRow } from './DraftRow';
import { JournalHero } from './JournalHero';
import { PostMenu } from './PostMenu';
import { PostRow } from './PostRow';

const sortOf = ({ draft }: JournalRow) => (draft ? 'draft' : 'post');
const keyOf = (row: JournalRow) => `${sortOf(row)} ${row.post.id}`;

export function MyNestsScreen() {
  const me = useMe();
  const journal = useJournal();
  const outbox = useWhileInView(useOutbox);
  const drafts = useWhileInView(useDrafts);
  const { addPost, locating } = useAddPostHere();
  const [menuFor, setMenuFor] = useState<Post>();
  useRefetchOnFocus(JOURNAL_KEY);

  const rows = useMemo(
    () => journalRows(itemsOf(journal.data), outbox, drafts),
    [journal.data, outbox, drafts],
  );
  const count = useMemo(() => countPosts(me, journal.data, outbox), [me, journal.data, outbox]);
  const renderRow = useCallback(
    ({ item: { post, draft, queued } }: { item: JournalRow }) =>
      draft ? (
        <DraftRow post={post} draft={draft} />
      ) : (
        <PostRow post={post} queued={queued} onMenu={setMenuFor} />
      ),
    [],
  );

  const empty = (
    <Placeholder
      title="No posts yet"
      text="Pin your first nest or sighting. It takes a photo and a name."
    >
      <Button icon={PlusIcon} label="Add your first post" busy={locating} onPress={addPost} />
    </Placeholder>
  );

  return (
    <Screen scrolls={false}>
      <PagedList
        query={journal}
        subject="your posts"
        data={rows}
        keyExtractor={keyOf}
        getItemType={sortOf}
        renderItem={renderRow}
        empty={empty}
        ListHeaderComponent={
          <JournalHero count={count} isPremium={me.isPremium} locating={locating} onAdd={addPost} />
        }
      />
      {menuFor && <PostMenu post={menuFor} onClose={() => setMenuFor(undefined)} />}
    </Screen>
  );
}
