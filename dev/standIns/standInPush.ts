import AsyncStorage from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';
import { ChimeIcon } from '@/assets/icon/settings/ChimeIcon';
import { newId } from '@/lib/newId';
import { toast } from '@/lib/toast';
import type { PushAccess } from '@/services/device/types';
import { ask } from '@/stores/dialogs';

const TOKEN_KEY = 'stand-in-push-token';

/** Stands in for the system's permission prompt, and shows the local push service's pushes as toasts. */
export function standInPush(apiUrl: string): PushAccess {
  const receive = (token: string) =>
    io(apiUrl, {
      path: '/dev/push',
      transports: ['websocket'],
      forceNew: true,
      auth: { token },
    }).onAny((_type, push: { text: string }) => toast(push.text));

  void AsyncStorage.getItem(TOKEN_KEY).then((token) => token && receive(token));

  return {
    async requestToken() {
      const granted = await AsyncStorage.getItem(TOKEN_KEY);
      if (granted) return granted;

      const allowed = await ask({
        icon: ChimeIcon,
        title: 'Allow Nestwick to send you notifications?',
        text: 'This test prompt stands in for the phone’s. Notifications show inside the app.',
        yes: 'Allow',
        no: 'Don’t allow',
      });
      if (!allowed) return null;

      const token = newId();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      receive(token);
      return token;
    },
  };
}
