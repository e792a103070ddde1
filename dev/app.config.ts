// Expo compiles only this file. The hook compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const appConfig = createAppConfig('..');

/** Adds the browser preview, and cleartext traffic to a backend on the local network. */
export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { favicon: require.resolve('../assets/splash-icon.png') },
  ios: {
    ...appConfig.ios,
    infoPlist: { ...appConfig.ios.infoPlist, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  plugins: [...appConfig.plugins, ['expo-build-properties', { android: { usesCleartextTraffic: true } }]],
} satisfies ExpoConfig;
