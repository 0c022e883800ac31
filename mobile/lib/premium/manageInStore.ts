import type { Subscription } from '@nestwick/contract';
import { services } from '@/services/services';
import { toastError } from '../toast';

/** What the watcher changes there is picked up when the app returns to the foreground. */
export const manageInStore = (subscription: Subscription) =>
  services()
    .openStoreSubscriptions(subscription)
    .catch(() => toastError('Couldn’t open the store. Check your connection and try again.'));
