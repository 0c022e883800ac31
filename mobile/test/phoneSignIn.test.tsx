import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';
import { createHash } from 'node:crypto';
import { appleSignIn } from '@/services/device/appleSignIn';
import { googleSignIn } from '@/services/device/googleSignIn';
import { secureTokenStore } from '@/services/device/secureTokenStore';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  getRandomBytes: require('node:crypto').randomBytes,
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

describe('Sign in with Apple', () => {
  it('explains a failure, and is quiet when the watcher backs out', async () => {
    signInAsync
      .mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' })
      .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });

    await expect(appleSignIn.request()).rejects.toThrow('Apple didn’t complete the sign-in');
    await expect(appleSignIn.request()).resolves.toBeNull();
  });

  it('gives Apple the hash of a fresh nonce, and the server the nonce', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'signed.by.apple' });
    const [first, second] = [await appleSignIn.request(), await appleSignIn.request()];

    expect(second).toMatchObject({ provider: 'apple', identityToken: 'signed.by.apple' });
    expect(second.nonce).not.toBe(first.nonce);
    expect(signInAsync).toHaveBeenLastCalledWith({
      nonce: createHash('sha256').update(second.nonce).digest('hex'),
    });
  });
});

describe('Sign in with Google', () => {
  it('explains missing Play services, and is quiet when the watcher backs out', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

    await expect(googleSignIn('our-client').request()).rejects.toThrow('Google Play services');
    await expect(googleSignIn('our-client').request()).resolves.toBeNull();
  });

  it('asks for a token addressed to our server', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({
      type: 'success',
      data: { idToken: 'signed.by.google' },
    });

    expect(await googleSignIn('our-client').request()).toEqual({
      provider: 'google',
      identityToken: 'signed.by.google',
    });
    expect(GoogleSignin.configure).toHaveBeenLastCalledWith({ webClientId: 'our-client' });
  });
});

it('keeps the session in the keychain of this device alone, until it is cleared', async () => {
  await secureTokenStore.write('secret');
  expect(await secureTokenStore.read()).toBe('secret');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'this device only',
  });

  await secureTokenStore.clear();
  expect(await secureTokenStore.read()).toBeNull();
});
