import type { Point } from '@nestwick/contract';
import { router } from 'expo-router';
import { changeDraft, discardDraft } from '@/stores/drafts';
import { queueSave } from '@/stores/outbox';
import { currentProfile } from '@/stores/session';
import { guessTimeZone } from '../places/guessTimeZone';
import { toastError } from '../toast';
import { mayAddPost } from './allowance';
import { blankPost } from './blankPost';
import type { PostEdit } from './postEdit';

export const openEditor = (id: string) => router.navigate(`/editor/${id}`);

/** The spot is a stored draft from this moment on. `replace` leaves the screen that chose it. */
export async function startNewPost(point: Point, how: 'navigate' | 'replace' = 'navigate') {
  if (!(await mayAddPost())) return;
  const base = blankPost(currentProfile(), point, guessTimeZone(point));
  try {
    await changeDraft(base.id, () => ({ base, changes: {}, onServer: 'no', savedAt: Date.now() }));
    router[how](`/editor/${base.id}`);
  } catch (error) {
    toastError(error);
  }
}

export async function submitDraft(draft: PostEdit) {
  await queueSave(draft);
  await discardDraft(draft.base.id);
}
