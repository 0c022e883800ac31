import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushAccess } from './types';

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const phonePush: PushAccess = {
  async requestToken() {
    // Android 13 and later show the permission prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Bonds and comments',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    // The device's own token: an Expo push token would go through Expo's hosted relay.
    const { data } = await Notifications.getDevicePushTokenAsync().catch((cause: unknown) => {
      throw new Error('This phone couldn’t register for notifications.', { cause });
    });
    return String(data);
  },
};
