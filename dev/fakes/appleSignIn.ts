import type { AppleSignIn } from '../../src/services/device/appleSignIn';

/** Behaves as if the user had cancelled Apple's dialog. */
export const fakeAppleSignIn: AppleSignIn = { requestCredential: () => Promise.resolve(null) };
