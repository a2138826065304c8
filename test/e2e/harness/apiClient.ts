import axios from 'axios';
import { createRequest } from '../../../src/services/api/createRequest';

/** Returns a `request` function, typed like the app's, that acts with `token`. */
export function createApiClient(apiUrl: string, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createRequest(axios.create({ baseURL: apiUrl, proxy: false, headers }));
}
