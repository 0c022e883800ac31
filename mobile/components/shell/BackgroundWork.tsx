import { useQuery } from '@tanstack/react-query';
import { useJournal } from '@/hooks/useJournal';
import { PROFILE_QUERY } from '@/lib/session/profile';

/** What runs for a signed-in watcher whichever screen is open. Its re-renders touch no screen. */
export function BackgroundWork() {
  useQuery(PROFILE_QUERY);
  useJournal();
  return null;
}
