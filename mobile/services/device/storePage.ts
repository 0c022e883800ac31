import type { Platform, Subscription } from '@nestwick/contract';
import { openURL } from 'expo-linking';

const PAGES: Record<Platform, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the page of the store that sold the subscription, which may not be this phone's. */
export async function openStoreSubscriptions({ store }: Subscription) {
  await openURL(PAGES[store]);
}
