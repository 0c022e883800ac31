import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { phonePush } from '@/services/device/phonePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'a1b2c3' })),
}));

const { getDevicePushTokenAsync, requestPermissionsAsync, setNotificationChannelAsync } =
  Notifications;

afterEach(() => jest.clearAllMocks());

test('a denied permission gives no token, and none is asked for', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await phonePush.requestToken()).toBeNull();
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('a granted permission gives the device’s own token', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await phonePush.requestToken()).toBe('a1b2c3');
  expect(setNotificationChannelAsync).not.toHaveBeenCalled();
});

test('Android gets its channel before the prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await phonePush.requestToken();

  const [channelMade] = setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelMade).toBeLessThan(requestPermissionsAsync.mock.invocationCallOrder[0]);
});
