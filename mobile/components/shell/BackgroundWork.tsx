import { useQuery } from '@tanstack/react-query';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useJournal } from '@/hooks/useJournal';
import { useOutboxSender } from '@/hooks/useOutboxSender';
import { useRealtime } from '@/hooks/useRealtime';
import { PROFILE_QUERY } from '@/lib/session/profile';

/** What runs for a signed-in watcher whichever screen is open. Its re-renders touch no screen. */
export function BackgroundWork() {
  useQuery(PROFILE_QUERY);
  useJournal();
  useOutboxSender();
  useEntitlementSync();
  useRealtime();
  return null;
}
