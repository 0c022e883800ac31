import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { newId } from '@/lib/newId';
import { radius } from '@/theme';
import type { PlatformSignIn } from './types';

export const appleSignIn: PlatformSignIn = {
  name: 'Apple',

  Button: ({ onPress }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radius.card}
      onPress={onPress}
      style={{ height: 53 }}
    />
  ),

  async request() {
    // The token carries only the hash, so whoever copies it can't present the nonce.
    const nonce = newId();
    try {
      const { identityToken } = await signInAsync({
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (identityToken) return { provider: 'apple', identityToken, nonce };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    }
    throw new Error(
      'Apple didn’t complete the sign-in. Check your Apple Account in Settings and try again.',
    );
  },

  // iOS always offers the device's own account.
  forget: () => Promise.resolve(),
};
