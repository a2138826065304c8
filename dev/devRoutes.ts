/** The server's /dev routes, which server/openapi.json leaves out. */
import axios from 'axios';
import type { Account } from '../src/services/api/types';

export interface TestLogin {
  email: string;
  displayName: string;
  role: Account['role'];
}

export function createDevRoutes(apiUrl: string) {
  const client = axios.create({ baseURL: `${apiUrl}/dev`, proxy: false });
  const getBody = <Body>({ data }: { data: Body }) => data;
  return {
    getSignInCode: (email: string) =>
      client.get<{ code: string }>('/sign-in-code', { params: { email } }).then(getBody),
    getLogins: () => client.get<{ items: TestLogin[] }>('/logins').then(getBody),
    signIn: (email: string) =>
      client.post<{ token: string; account: Account }>('/sign-in', { email }).then(getBody),
    grantModeratorRole: (email: string) => client.post('/moderators', { email }),
    advanceClock: (advanceSeconds: number) => client.post('/clock', { advanceSeconds }),
    getDemoPartner: () => client.get<{ isEnabled: boolean }>('/demo-partner').then(getBody),
    setDemoPartner: (isEnabled: boolean) => client.put('/demo-partner', { isEnabled }),
  };
}
