import { signIn } from '../auth/authSession';
import { request } from './client';

export async function requestSignInCode(email: string): Promise<void> {
  await request('post', '/auth/email/request', { body: { email } });
}

export function signInWithCode(email: string, code: string): Promise<void> {
  return signIn(request('post', '/auth/email/verify', { body: { email, code } }));
}
