import { LIMITS } from '@nestwick/contract';
import { standingOf } from '@/lib/premium/standing';
import { useMe } from '@/stores/session';
import { useEntitlement } from './useEntitlement';

/** The watcher's plan in one line. */
export function usePlanSummary() {
  const { isPremium, postCount } = useMe();
  const subscription = useEntitlement().data?.subscription;
  if (subscription?.paymentProblem) return standingOf(subscription).badge;
  if (isPremium) return subscription ? `Premium · ${standingOf(subscription).headline}` : 'Premium';
  return postCount > LIMITS.freePosts ? 'Free' : `Free · ${postCount} of ${LIMITS.freePosts} posts`;
}
