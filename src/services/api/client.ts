import axios from 'axios';
import { createEmitter } from '../../utils/createEmitter';
import { getAuthToken } from '../auth/authStore';
import { ApiError } from './ApiError';
import { createRequest, type RequestFunction } from './createRequest';

const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
httpClient.interceptors.request.use(
  (config) => {
    const token = getAuthToken();
    if (token !== null) config.headers.setAuthorization(`Bearer ${token}`, false);
    return config;
  },
  null,
  // A request belongs to the account that was signed in when it was made.
  { synchronous: true },
);
const sendRequest = createRequest(httpClient);

const requestOutcomes = createEmitter<{ token: string | null; error: ApiError | null }>();

/** Reports every finished request, with the token that it was sent with. */
export const onRequestSettled = requestOutcomes.subscribe;

export function setApiBaseUrl(baseUrl: string): void {
  httpClient.defaults.baseURL = baseUrl;
}

/** Resolves a path against the API's address. An absolute URL is returned unchanged. */
export function resolveApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

async function reportOutcome<Body>(token: string | null, response: Promise<Body>): Promise<Body> {
  try {
    const responseBody = await response;
    requestOutcomes.emit({ token, error: null });
    return responseBody;
  } catch (error) {
    if (error instanceof ApiError) requestOutcomes.emit({ token, error });
    throw error;
  }
}

export const request: RequestFunction = (method, path, ...options) =>
  reportOutcome(getAuthToken(), sendRequest(method, path, ...options));

/** The one request that is sent with `token` instead of the signed-in account's. */
export function requestSignOut(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  return reportOutcome(token, sendRequest('post', '/auth/signout', { headers }));
}
