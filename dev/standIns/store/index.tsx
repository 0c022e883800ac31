import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array';
import { Platform } from 'react-native';
import { plansOf } from '@/lib/premium/plans';
import type { Billing } from '@/services/billing';
import { currentProfile } from '@/stores/session';
import { MONTHLY } from '../../store/catalogue';
import { ApprovalBanner } from './ApprovalBanner';
import { ManagementSheet } from './ManagementSheet';
import { PurchaseSheet, type Choice } from './PurchaseSheet';
import { Sheets, showBanner, showSheet } from './sheets';
import { storeClient } from './storeClient';

const LAST_BOUGHT_HERE = 'stand-in-store/last-purchase';

interface PurchaseId {
  originalTransactionId: string;
}

/** The device's side of the stand-in store. */
export function createStandInStore(apiUrl: string) {
  const store = Platform.OS === 'android' ? 'google' : 'apple';
  const client = storeClient(apiUrl, store);
  const ownPurchase = () => client.purchaseOf({ profileId: currentProfile().id });

  async function openSubscriptions({ originalTransactionId }: PurchaseId) {
    const purchase = await client.purchaseOf({ originalTransactionId });
    if (!purchase) throw new Error('The test store has no such purchase.');
    // The app is in the background while a store's own page is open.
    focusManager.setFocused(false);
    await showSheet((close) => (
      <ManagementSheet client={client} initial={purchase} onClose={() => close(null)} />
    ));
    focusManager.setFocused(true);
  }

  const offerApproval = (pending: PurchaseId | null) =>
    showBanner(pending && <ApprovalBanner onPress={() => openSubscriptions(pending)} />);

  const billing: Billing = {
    getProducts: () => client.products(currentProfile().id),

    async purchase(productId, profileId) {
      const [products, held] = await Promise.all([client.products(profileId), ownPurchase()]);
      const plan = plansOf(products, new Date()).find((offered) => offered.productId === productId);
      if (!plan) throw new Error(`The test store doesn’t sell ${productId}.`);
      if (held?.currentReceipt && held.autoRenew && held.nextProductId === productId) {
        return { outcome: 'alreadyOwned', receipt: held.currentReceipt };
      }

      const startsAt =
        held?.currentReceipt && held.productId !== MONTHLY ? held.expiresAt : undefined;
      const choice = await showSheet<Choice>((choose) => (
        <PurchaseSheet plan={plan} startsAt={startsAt} onChoose={choose} />
      ));
      if (choice === 'cancelled' || choice === 'declined') return { outcome: choice };

      const sale = await client.buy({
        profileId,
        productId,
        askForApproval: choice === 'askForApproval',
      });
      await AsyncStorage.setItem(LAST_BOUGHT_HERE, sale.originalTransactionId);
      if (sale.receipt) return { outcome: 'purchased', receipt: { store, receipt: sale.receipt } };
      offerApproval(sale);
      return { outcome: 'pending' };
    },

    /** Also finds what another test account bought here, as two people sharing a phone would. */
    async restore() {
      const own = (await ownPurchase())?.currentReceipt;
      const originalTransactionId = await AsyncStorage.getItem(LAST_BOUGHT_HERE);
      if (own || !originalTransactionId) return compact([own]);
      return compact([(await client.purchaseOf({ originalTransactionId }))?.currentReceipt]);
    },

    async status() {
      const purchase = await ownPurchase();
      const hasPendingPurchase = purchase?.phase === 'pending';
      offerApproval(hasPendingPurchase ? purchase : null);
      return { receipt: purchase?.currentReceipt ?? null, hasPendingPurchase };
    },
  };

  return { billing, openSubscriptions, Sheets };
}
