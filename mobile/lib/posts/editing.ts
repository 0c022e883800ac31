import type { Point } from '@nestwick/contract';
import { router } from 'expo-router';
import { changeDraft } from '@/stores/drafts';
import { currentProfile } from '@/stores/session';
import { blankPost } from './blankPost';

export const openEditor = (id: string) => router.navigate(`/editor/${id}`);

export async function startNewPost(point: Point) {
  const base = blankPost(currentProfile(), point, Intl.DateTimeFormat().resolvedOptions().timeZone);
  await changeDraft(base.id, () => ({ base, changes: {}, onServer: 'no', savedAt: Date.now() }));
  openEditor(base.id);
}
