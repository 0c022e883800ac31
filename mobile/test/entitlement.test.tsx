import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaywallScreen } from '@/components/premium/PaywallScreen';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { queryClient } from '@/lib/cache/queryClient';
import { announcePaywallClosed, ensurePremium } from '@/lib/premium/ensurePremium';
import { refreshEntitlement } from '@/lib/premium/refreshEntitlement';
import { ApiError } from '@/services/api/apiError';
import { getEntitlement, sendReceipt } from '@/services/api/subscription';
import { provideServices } from '@/services/services';
import { currentProfile, useSession } from '@/stores/session';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useLocalSearchParams: () => ({}) }));
jest.mock('@/services/api/subscription');
jest.mock('@/services/api/me', () => ({ getMe: () => new Promise(() => {}) }));

const HOUR = 3_600_000;
const RECEIPT = { store: 'apple', receipt: 'signed' };
const FREE = { isPremium: false, premiumUntil: null, subscription: null };
const premiumFor = (ms) => ({
  isPremium: true,
  premiumUntil: new Date(Date.now() + ms).toISOString(),
  subscription: null,
});
const failure = (code) => new ApiError({ status: 0, code, message: code });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const storeHolds = (receipt) =>
  provideServices({ billing: { status: async () => ({ receipt, hasPendingPurchase: false }) } });

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const wrapper = ({ children }) => (
  <SafeAreaProvider initialMetrics={PHONE}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </SafeAreaProvider>
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  queryClient.clear();
  getEntitlement.mockResolvedValue(FREE);
  useSession.setState({
    phase: 'member',
    accountId: 'ana',
    profile: { id: 'ana', status: 'active', isPremium: false, premiumUntil: null },
  });
});

test('a renewal that the server never heard of spares the watcher the paywall', async () => {
  storeHolds(RECEIPT);
  sendReceipt.mockResolvedValue(premiumFor(HOUR));
  getEntitlement.mockResolvedValue(premiumFor(HOUR));

  expect(await ensurePremium('video')).toBe(true);
  expect(sendReceipt).toHaveBeenCalledWith(RECEIPT);
  expect(router.push).not.toHaveBeenCalled();
});

test('on a dead network the paywall opens soon, once, and closing it answers no', async () => {
  storeHolds(null);
  getEntitlement.mockReturnValue(new Promise(() => {}));

  const answers = Promise.all([ensurePremium('limit'), ensurePremium('limit')]);
  await pass(1500);
  expect(router.push.mock.calls).toEqual([[{ pathname: '/paywall', params: { reason: 'limit' } }]]);

  announcePaywallClosed();
  expect(await answers).toEqual([false, false]);
});

test('a receipt that can’t be confirmed is no verdict, and another account’s is', async () => {
  storeHolds(RECEIPT);
  sendReceipt.mockRejectedValue(failure('store_unreachable'));
  await expect(refreshEntitlement()).rejects.toThrow();

  sendReceipt.mockRejectedValue(failure('receipt_of_another'));
  expect(await refreshEntitlement()).toBe(false);
});

test('an unconfirmed receipt is sent again until it is recorded, and next when Premium is due to end', async () => {
  const paid = premiumFor(HOUR);
  storeHolds(RECEIPT);
  sendReceipt.mockRejectedValue(failure('store_unreachable'));
  renderHook(useEntitlementSync, { wrapper });
  await pass(25_000);
  expect(currentProfile().isPremium).toBe(false);

  sendReceipt.mockResolvedValue(paid);
  getEntitlement.mockResolvedValue(paid);
  await pass(15_000);
  expect(currentProfile().isPremium).toBe(true);

  sendReceipt.mockClear();
  await pass(HOUR - 60_000);
  expect(sendReceipt).not.toHaveBeenCalled();
  await pass(60_000);
  expect(sendReceipt).toHaveBeenCalled();
});

describe('a build with no Billing', () => {
  beforeEach(() => provideServices({ billing: null }));

  test('says that purchases are unavailable', async () => {
    render(<PaywallScreen />, { wrapper });
    await pass(0);

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });

  test('honors a subscription that the server knows', async () => {
    getEntitlement.mockResolvedValue(premiumFor(HOUR));
    expect(await ensurePremium('video')).toBe(true);
  });
});
