import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import { appleSignIn } from '@/services/device/appleSignIn';
import { googleSignIn } from '@/services/device/googleSignIn';
import { phonePush } from '@/services/device/phonePush';
import { phoneServices } from '@/services/device/phoneServices';
import { openStoreSubscriptions } from '@/services/device/storePage';
import type { Services } from '@/services/services';

// app.config.ts stops a build that lacks these settings.
const services: Services = {
  ...phoneServices,
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, ''),
  signIn:
    Platform.OS === 'ios'
      ? appleSignIn
      : googleSignIn(String(process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID)),
  push: phonePush,
  billing: null,
  openStoreSubscriptions,
};

registerRootComponent(() => <App services={services} />);
