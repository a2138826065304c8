import type { ExpoConfig } from 'expo/config';

/** Serves JavaScript only. Native binaries are built from the configuration in the repository root. */
const config: ExpoConfig = {
  name: 'Quindi',
  slug: 'quindi',
  scheme: 'quindi',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { apiPort: Number(process.env.PORT ?? 4000) },
};

export default config;
