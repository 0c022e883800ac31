import type { Services } from '@/services/services';
import { AccountChooser } from './AccountChooser';
import { standInPush } from './standInPush';
import { standInSignIn } from './standInSignIn';
import { createStandInStore } from './store';

/** Sign-in, store and push, as the dev server plays them. `Sheets` goes after the app. */
export function outsideParties(apiUrl: string, platform: 'Apple' | 'Google') {
  const store = createStandInStore(apiUrl);
  return {
    services: {
      apiUrl,
      signIn: standInSignIn(apiUrl, platform),
      push: standInPush(apiUrl),
      billing: store.billing,
      openStoreSubscriptions: store.openSubscriptions,
    } satisfies Partial<Services>,
    Sheets: () => (
      <>
        <AccountChooser />
        <store.Sheets />
      </>
    ),
  };
}
