import { signIn } from '../auth/authSession';
import type { AppleSignIn } from '../device/appleSignIn';
import { request } from './client';

export async function signInWithApple(appleSignIn: AppleSignIn): Promise<void> {
  const credential = await appleSignIn.requestCredential();
  if (credential) await signIn(request('post', '/auth/apple', { body: credential }));
}
