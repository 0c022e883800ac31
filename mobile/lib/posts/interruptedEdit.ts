import { services } from '@/services/services';
import { addToDraft } from '@/stores/drafts';
import { keptPartOf } from '../media/keptPart';
import { accountStore } from '../storage/accountStore';
import type { PostEdit } from './postEdit';

/** Set while the editor is open, so it is still set at launch if the app was closed there. */
export const useOpenEdit = accountStore('openEdit', {
  edit: null as Omit<PostEdit, 'changes'> | null,
});

/** Adds a picture taken while the system closed the app to its draft, and gives that draft's id. */
export async function recoverPicture() {
  const { edit } = useOpenEdit.getState();
  const picked = edit && (await services().mediaPicker.takeUndelivered?.());
  if (!edit || !picked) return null;
  await addToDraft(
    edit,
    'photo' in picked ? { photo: picked.photo } : { video: await keptPartOf(picked, 0) },
  );
  return edit.base.id;
}
