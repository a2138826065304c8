import { captureException, init } from '@sentry/react-native';
import type { ExpoConfig } from 'expo/config';
import { scrubEvent } from '../crashReports/scrubEvent';

/** Starts Sentry with the SENTRY_DSN that app.config.ts embedded. Without one, nothing is sent. */
export function startCrashReporter(appConfig: Pick<ExpoConfig, 'version' | 'extra'> | null): void {
  const dsn: unknown = appConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string' || dsn === '') return;
  init({
    dsn,
    release: `quindi@${appConfig?.version}`,
    // The native SDKs bypass `beforeSend`, attach an installation id and their own breadcrumbs,
    // and store undelivered events on disk. The JavaScript transport drops those.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
}

/** Reports an error that the app caught. The SDK reports uncaught ones by itself. */
export function reportError(error: Error): void {
  captureException(error);
}
