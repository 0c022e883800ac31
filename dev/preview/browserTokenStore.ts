import type { TokenStore } from '@/services/device/types';

const KEY = 'session';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
