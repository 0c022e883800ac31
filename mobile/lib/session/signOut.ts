import { services } from '@/services/services';
import { ask } from '@/stores/dialogs';
import { discardDraft, useDrafts } from '@/stores/drafts';
import { changeQueued, useOutbox } from '@/stores/outbox';
import { formatCount } from '../format';
import { removeUnusedFiles } from '../storage/unusedFiles';
import { closeAccount } from './account';

const unsentIds = () => Object.keys({ ...useOutbox.getState(), ...useDrafts.getState() });

/** Asks first, and warns of posts not yet sent. */
export async function signOut() {
  const unsent = unsentIds().length;
  const agreed = await ask({
    title: unsent ? `Sign out with ${formatCount(unsent, 'post')} not yet sent?` : 'Sign out?',
    text: unsent
      ? 'Unsent posts, changes and drafts are only on this device. They wait here until you sign in to this account again.'
      : 'Your journal stays in your account, and comes back when you sign in.',
    yes: 'Sign out',
    destructive: unsent > 0,
  });
  if (agreed) await closeAccount();
}

/** Once the server has deleted the account, nothing of it may stay on the device either. */
export async function eraseAccountFromDevice() {
  await Promise.all(
    unsentIds().flatMap((id) => [changeQueued(id, () => undefined), discardDraft(id)]),
  );
  await removeUnusedFiles(await services().files.list());
  await closeAccount();
}
