import type { Post } from '@nestwick/contract';
import { removePositionsFromText } from '@nestwick/contract/places';
import { BinIcon } from '@/assets/icon/common/BinIcon';
import { ask } from '@/stores/dialogs';
import { changeDraft, discardDraft } from '@/stores/drafts';
import { dropQueuedChanges, type Queued, queueDelete, queueSave } from '@/stores/outbox';
import { toastError } from '../toast';
import { mayWrite } from './allowance';
import { type Changes, withoutSharing } from './postEdit';
import { askToPublish, notesGiveSpotAway, SPOT_IN_NOTES } from './sharing';

export const changeOwnPost = (post: Post, changes: Changes) =>
  queueSave({ base: post, changes, onServer: 'yes' }).catch(toastError);

async function changesToPublish(post: Post): Promise<Changes | null> {
  const changes: Changes = { visibility: 'public', coarsePublic: true };
  const published = { ...post, ...changes };
  const tidiesNotes =
    notesGiveSpotAway(published) &&
    (await ask({
      title: 'Remove the location from your notes?',
      text: SPOT_IN_NOTES,
      yes: 'Remove it',
      no: 'Keep it',
    }));
  if (tidiesNotes) changes.notes = removePositionsFromText(post.notes);
  return (await askToPublish(published)) ? changes : null;
}

let isToggling = false;

/** Hiding is at once. Publishing asks first, and is always approximate. */
export async function toggleVisibility(post: Post) {
  // A double tap would interleave two sets of questions.
  if (isToggling || !mayWrite()) return;
  isToggling = true;
  const changes: Changes | null =
    post.visibility === 'public' ? { visibility: 'bonds' } : await changesToPublish(post);
  isToggling = false;
  if (!changes) return;
  await changeOwnPost(post, changes);
  // This choice is newer than any left in a draft.
  await changeDraft(
    post.id,
    (draft) => draft && { ...draft, changes: withoutSharing(draft.changes), asRefused: false },
  ).catch(toastError);
}

/** Resolves true if the watcher agreed and the device stored the result. */
async function afterAsking(
  question: { title: string; text: string; yes: string },
  act: () => Promise<unknown>,
) {
  if (!(await ask({ ...question, icon: BinIcon, no: 'Keep', destructive: true }))) return false;
  try {
    await act();
    return true;
  } catch (error) {
    toastError(error);
    return false;
  }
}

const remove = (post: Post) => Promise.all([queueDelete(post), discardDraft(post.id)]);

export const deleteOwnPost = async (post: Post) =>
  mayWrite() &&
  afterAsking(
    {
      title: `Delete this ${post.kind}?`,
      text: `“${post.species}” goes for good, with its pictures, notes and comments.`,
      yes: 'Delete',
    },
    () => remove(post),
  );

export const cancelUpload = ({ base, onServer }: Queued) =>
  onServer === 'yes'
    ? afterAsking(
        {
          title: 'Cancel these changes?',
          text: 'Whatever hasn’t been uploaded yet is dropped.',
          yes: 'Cancel changes',
        },
        () => dropQueuedChanges(base.id),
      )
    : afterAsking(
        {
          title: 'Cancel this upload?',
          text: 'The post isn’t in your account yet, so it goes for good.',
          yes: 'Cancel upload',
        },
        () => remove(base),
      );

export const discardDraftAfterAsking = (id: string) =>
  afterAsking(
    { title: 'Discard this draft?', text: 'What you wrote in it goes for good.', yes: 'Discard' },
    () => discardDraft(id),
  );
