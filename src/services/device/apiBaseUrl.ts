import Constants from 'expo-constants';

/** Returns the API_BASE_URL that app.config.ts embedded in this build. */
export function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') {
    throw new Error('expoConfig.extra.apiBaseUrl is not set. Build the app with API_BASE_URL.');
  }
  return apiBaseUrl;
}
