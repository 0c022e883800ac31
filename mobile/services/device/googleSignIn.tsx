import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { PlatformSignIn } from './types';

const FAILED =
  'Google didn’t complete the sign-in. Check your connection and Google Play services, and try again.';

/** `webClientId` becomes the token's audience. Google's Android API takes no nonce. */
export function googleSignIn(webClientId: string): PlatformSignIn {
  GoogleSignin.configure({ webClientId });
  return {
    name: 'Google',

    Button: ({ onPress }) => (
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        onPress={onPress}
        style={{ width: '100%', height: 56 }}
      />
    ),

    async request() {
      const response = await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true })
        .then(() => GoogleSignin.signIn())
        .catch((cause: unknown) => Promise.reject(new Error(FAILED, { cause })));
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error(FAILED);
      return { provider: 'google', identityToken: response.data.idToken };
    },

    async forget() {
      await GoogleSignin.signOut();
    },
  };
}
