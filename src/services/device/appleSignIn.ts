import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import type { Schemas } from '../api/types';

export interface AppleSignIn {
  /** Shows Apple's dialog. Resolves to null if the user cancels it. */
  requestCredential: () => Promise<Schemas['AppleCredential'] | null>;
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleSignIn: AppleSignIn = {
  async requestCredential() {
    const nonce = Crypto.randomUUID();
    try {
      const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        // The token then holds only the digest, so it is useless without the nonce itself.
        nonce: await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('The Apple credential has no identityToken or authorizationCode.');
      }
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
