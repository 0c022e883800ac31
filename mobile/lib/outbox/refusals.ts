import { ApiError } from '@/services/api/apiError';
import { changeDraft } from '@/stores/drafts';
import { changeQueued, type Queued } from '@/stores/outbox';
import { blankPost } from '../posts/blankPost';
import { namesIn, type PostEdit, withoutSharing } from '../posts/postEdit';
import { fieldsOf } from './plan';
import type { Sending } from './sending';

const NOT_ABOUT_THE_POST = [401, 408, 429];
const ID_IS_SPENT = ['not_found', 'post_deleted', 'id_taken'];

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.code !== 'unanswered' &&
  error.status < 500 &&
  !NOT_ABOUT_THE_POST.includes(error.status);

/** Turns a refused post into a draft. Throws again whatever a later try may get past. */
export async function handleFailure(error: unknown, tried: Queued, sending: Sending) {
  if (!isRefusal(error)) throw error;
  const { id } = tried.base;
  if (error.code === 'unknown_media' && Object.keys(tried.mediaKeys).length > 0) {
    // The server cleaned the upload away while the post waited.
    await changeQueued(id, (current) => current && { ...current, mediaKeys: {} });
    throw error;
  }
  if (error.code === 'premium_required' && (await sending.recheckPremium())) throw error;
  if (sending.signal.aborted) return;

  const refusal = { code: error.code, message: error.message, field: error.field };
  const gone = ID_IS_SPENT.includes(error.code);
  let draftId: string | null | undefined;
  await changeQueued(id, async (current) => {
    // An edit made in the meantime may have mended the post, and gets its own try.
    if (current?.changes !== tried.changes || current.action !== tried.action) return current;
    const kept = current.action === 'delete' ? null : gone ? underNewId(current) : current;
    if (kept) {
      const { base, changes, onServer } = kept;
      await changeDraft(base.id, (open) => ({
        base,
        onServer,
        changes: { ...changes, ...open?.changes },
        refusal,
        asRefused: !open,
        savedAt: Date.now(),
      }));
    }
    draftId = kept?.base.id ?? null;
    return undefined;
  });
  if (draftId === undefined) return;
  if (gone) sending.onDeleted(id);
  sending.onRefused(refusal, draftId);
}

/** What was written for a post since deleted elsewhere can still be saved as a new one. */
function underNewId({ base, changes }: PostEdit): PostEdit | null {
  const content = withoutSharing(changes);
  if (namesIn(content).length === 0) return null;
  const blank = blankPost(base.owner, base, base.timeZone);
  return {
    base: blank,
    changes: { ...fieldsOf(base), visibility: blank.visibility, ...content },
    onServer: 'no',
  };
}
