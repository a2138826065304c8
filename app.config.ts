import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const APPLICATION_ID = 'app.quindi';

// This file runs in Node before bundling, so it cannot import the design tokens.
const BACKGROUND_COLORS = { light: '#FFFFFF', dark: '#141414' };
const ICON_BACKGROUND_COLOR = '#EAF4FF';
const ACCENT_COLOR = '#2456C9';

const cameraPermission = 'Quindi uses the camera when you take a photo or video to share.';
const microphonePermission = 'Quindi uses the microphone when you record a voice note or video.';
const photosPermission = 'Quindi opens your library when you choose a photo or video to share.';

const config: ExpoConfig = {
  name: 'Quindi',
  slug: 'quindi',
  version: '1.0.0',
  scheme: 'quindi',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The cached inbox must not reach a cloud backup.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Libraries declare these for overlays and scheduled notifications, which the app lacks.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    '@sentry/react-native/expo',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    sentryDsn: process.env.SENTRY_DSN,
  },
};

/** The app is in English only, so a right-to-left system language must not mirror its layout. */
const withLeftToRightLayout: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    // Without this, the manifest merger fails on a library that declares `true`.
    application.$['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });

export default withLeftToRightLayout(config);
