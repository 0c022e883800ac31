import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { type Changes, namesIn, type PostEdit } from '@/lib/posts/postEdit';
import { recordStore } from '@/lib/storage/recordStore';
import { useOutbox } from './outbox';

export interface Refusal {
  code: string;
  message: string;
  field?: string;
}

export interface Draft extends PostEdit {
  savedAt: number;
  /** Why the server turned it down, if it came back from the queue. */
  refusal?: Refusal;
  /** It holds just what the watcher saved, and nothing that they have only tried in the editor. */
  asRefused?: boolean;
}

export const {
  useRecords: useDrafts,
  open: openDrafts,
  change: changeDraft,
} = recordStore<Draft>('drafts');

export const addToDraft = ({ base, onServer }: Omit<PostEdit, 'changes'>, changes: Changes) =>
  changeDraft(base.id, (draft) => ({
    base,
    onServer,
    ...draft,
    changes: { ...draft?.changes, ...changes },
    savedAt: Date.now(),
    asRefused: false,
  }));

export const discardDraft = (id: string) => changeDraft(id, () => undefined);

/** A post is stored in its new place before it leaves the old, so a crash can leave it in both. */
export async function dropDraftsAlreadyQueued() {
  for (const [id, queued] of Object.entries(useOutbox.getState())) {
    await changeDraft(id, (draft) =>
      draft && isEqual(draft.changes, pick(queued.changes, namesIn(draft.changes)))
        ? undefined
        : draft,
    );
  }
}

/** Refused for want of Premium and untouched since, so it can go again with no second look. */
export const awaitsPremium = ({ refusal, asRefused = false }: Draft) =>
  refusal?.code === 'premium_required' && asRefused;
