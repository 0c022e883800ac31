import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useJournal } from '@/hooks/useJournal';
import { useOutboxSender } from '@/hooks/useOutboxSender';
import { useRealtime } from '@/hooks/useRealtime';
import { openEditor } from '@/lib/posts/editing';
import { recoverPicture } from '@/lib/posts/interruptedEdit';
import { PROFILE_QUERY } from '@/lib/session/profile';
import { toastError } from '@/lib/toast';

/** What runs for a signed-in watcher whichever screen is open. Its re-renders touch no screen. */
export function BackgroundWork() {
  useQuery(PROFILE_QUERY);
  useJournal();
  useOutboxSender();
  useEntitlementSync();
  useRealtime();
  useEffect(() => {
    recoverPicture().then((id) => id && openEditor(id), toastError);
  }, []);
  return null;
}
