import type { Post } from '@nestwick/contract';
import { sensitiveReason } from '@nestwick/contract/species';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { mayAddPost, mayWrite } from '@/lib/posts/allowance';
import { submitDraft } from '@/lib/posts/editing';
import { netChanges, problemsWith } from '@/lib/posts/editorRules';
import { useOpenEdit } from '@/lib/posts/interruptedEdit';
import { type Changes, namesIn, type PostEdit, withChanges } from '@/lib/posts/postEdit';
import { askToPublish, askToShowExactNest, isExactPublicNest } from '@/lib/posts/sharing';
import { ensurePremium } from '@/lib/premium/ensurePremium';
import { toast, toastError } from '@/lib/toast';
import { addToDraft, discardDraft, useDrafts } from '@/stores/drafts';
import { rememberSpecies } from '@/stores/recentSpecies';
import { useSteadyCallback } from './useSteadyCallback';

/**
 * The editor's working copy of `found`, which is the post with any queued changes. Every change is
 * stored as a draft straight away.
 */
export function usePostEditor(
  found: Post,
  { base, onServer, changes: drafted }: PostEdit,
  onSending: (sending: boolean) => void,
) {
  const { id } = base;
  // Typing shows from here, because storage answers a moment later.
  const [touched, setTouched] = useState<Changes>({});
  const [tried, setTried] = useState(false);
  const saving = useRef(false);
  const exactAgreed = useRef(false);

  const chosen = { ...found, ...drafted, ...touched };
  const { species, lat, lng } = chosen;
  const sensitive = useMemo(() => sensitiveReason(species, { lat, lng }), [species, lat, lng]);
  const changes: Changes = {
    ...drafted,
    ...touched,
    ...(sensitive && chosen.visibility === 'public' && { coarsePublic: true }),
  };
  const post = withChanges(found, changes);

  useEffect(() => () => void leaveDraft(id, saving.current), [id]);

  useEffect(() => {
    useOpenEdit.setState({ edit: { base, onServer } });
    return () => useOpenEdit.setState({ edit: null });
  }, [base, onServer]);

  function apply(delta: Changes) {
    setTouched((current) => ({ ...current, ...delta }));
    addToDraft({ base, onServer }, delta).catch(toastError);
  }

  const change = useSteadyCallback(async (wanted: Changes) => {
    // Rounding that a sensitive species brought stays on when the species or the pin changes.
    const delta =
      post.coarsePublic === chosen.coarsePublic ? wanted : { coarsePublic: true, ...wanted };
    if (isExactPublicNest(post) || !isExactPublicNest({ ...post, ...delta })) return apply(delta);
    exactAgreed.current = await askToShowExactNest();
    apply(exactAgreed.current ? delta : { ...delta, coarsePublic: true });
  });

  async function maySend() {
    if (!mayWrite() || (changes.video && !(await ensurePremium('video')))) return false;
    // A draft can hold this choice from long ago, or from when the post was bonds only.
    const exposesNest = isExactPublicNest(post) && !isExactPublicNest(found);
    if (exposesNest && !exactAgreed.current && !(await askToShowExactNest())) return false;
    if (onServer !== 'yes') return mayAddPost();
    return found.visibility === 'public' || post.visibility === 'bonds' || askToPublish(post);
  }

  /** Resolves with the fields at fault, if that is what stopped it. */
  async function save(): Promise<string[]> {
    const atFault = Object.keys(problemsWith(post, found));
    if (atFault.length > 0) setTried(true);
    if (atFault.length > 0 || saving.current) return atFault;
    saving.current = true;
    // From here on this Save sends the draft, and a purchase on the way must not send it too.
    if (useDrafts.getState()[id]?.asRefused) apply({});
    try {
      saving.current = await maySend();
      if (saving.current) await send();
    } catch (error) {
      saving.current = false;
      onSending(false);
      toastError(error);
    }
    return [];
  }

  async function send() {
    onSending(true);
    const toSend = onServer === 'yes' ? netChanges(found, changes) : changes;
    await (namesIn(toSend).length > 0
      ? submitDraft({ base, onServer, changes: toSend })
      : discardDraft(id));
    rememberSpecies(post.species);
    router.dismissTo(`/post/${id}`);
  }

  return {
    post,
    changes,
    sensitive,
    problems: tried ? problemsWith(post, found) : {},
    change,
    save,
  };
}

async function leaveDraft(id: string, saved: boolean) {
  const draft = useDrafts.getState()[id];
  if (!draft || saved) return;
  if (namesIn(draft.changes).length > 0) toast('Draft kept in My Nests');
  else await discardDraft(id).catch(toastError);
}
