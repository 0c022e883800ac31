import type { Page, Platform } from '@nestwick/contract';
import axios from 'axios';
import type { Product } from '@/services/billing';
import type { EventType, PurchaseSummary } from '../../store/events';

export type StoreClient = ReturnType<typeof storeClient>;

/** The device's line to the stand-in store's routes. */
export function storeClient(apiUrl: string, store: Platform) {
  const http = axios.create({ baseURL: `${apiUrl}/dev/store`, timeout: 10_000 });
  return {
    async products(profileId: string) {
      const params = { store, profileId };
      return (await http.get<Page<Product>>('/products', { params })).data.items;
    },

    async purchaseOf(whose: { profileId: string } | { originalTransactionId: string }) {
      const params = { store, ...whose };
      const reply = await http.get<{ purchase: PurchaseSummary | null }>('/purchases', { params });
      return reply.data.purchase;
    },

    async buy(wish: { profileId: string; productId: string; askForApproval: boolean }) {
      type Sale = { receipt: string | null; originalTransactionId: string };
      return (await http.post<Sale>('/purchases', { store, ...wish })).data;
    },

    async cause(originalTransactionId: string, type: EventType) {
      await http.post('/events', { originalTransactionId, type });
    },
  };
}
