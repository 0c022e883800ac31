import type { ModerationAction, ModerationCase } from '@nestwick/contract';
import { closeCase } from '@/services/api/reports';
import { ask } from '@/stores/dialogs';
import { refetchPosts } from '../cache/postCache';
import { toast } from '../toast';
import { refresh, socialKeys } from './cache';

const OUTCOMES = {
  dismiss: 'Reports dismissed',
  hide: 'Content hidden',
  suspend: 'Account suspended',
};

/** Asks before hiding or suspending, which the app can't take back. */
export async function ruleOnCase(
  { id, targetType, preview }: ModerationCase,
  action: ModerationAction,
) {
  const question = {
    dismiss: null,
    hide: {
      title: `Hide this ${targetType}?`,
      text: 'Only its author will see it, marked “Hidden by moderation”.',
      yes: 'Hide',
    },
    suspend: {
      title: `Suspend ${preview.author.displayName}?`,
      text: 'Their profile, posts and comments are hidden from everyone, and they can’t add more, until an operator lifts the suspension.',
      yes: 'Suspend',
    },
  }[action];
  if (question && !(await ask({ ...question, destructive: true }))) return;

  await closeCase(id, action).finally(() => refresh(socialKeys.all));
  void refetchPosts();
  toast(OUTCOMES[action]);
}
