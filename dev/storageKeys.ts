/** The browser preview's localStorage keys, through which the end-to-end tests configure a page. */
export const PREVIEW_STORAGE_KEYS = {
  authToken: 'quindi.dev.authToken',
  pendingTokens: 'quindi.dev.pendingTokens',
  apiBaseUrl: 'quindi.dev.apiBaseUrl',
  /** A comma-separated list of photos, camera and microphone. */
  deniedPermissions: 'quindi.dev.deniedPermissions',
  isPanelHidden: 'quindi.dev.isPanelHidden',
};
