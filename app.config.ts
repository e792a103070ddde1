import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.spokeday';
const BRAND_BACKGROUND_COLOR = '#0f172a';

/** `repositoryRoot` is relative to the Expo project root, which is dev/ for the dev entry point. */
export function createAppConfig(repositoryRoot: string) {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    name: 'Spokeday',
    slug: 'spokeday',
    scheme: 'spokeday',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${repositoryRoot}/assets/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${repositoryRoot}/assets/adaptive-icon.png`,
        monochromeImage: `${repositoryRoot}/assets/adaptive-icon-monochrome.png`,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: `${repositoryRoot}/assets/splash-icon.png`, imageWidth: 120, backgroundColor: BRAND_BACKGROUND_COLOR },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Spokeday uses the camera to add photos of a bike to its job.',
          photosPermission: 'Spokeday adds the photos you choose to a job.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Spokeday uses your location to show you on the map and find nearby jobs.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
      [`${repositoryRoot}/plugins/withAsyncStorageSize`, { sizeMegabytes: 256 }],
    ],
    extra: {
      hasGoogleMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
    },
  } satisfies ExpoConfig;
}

/** A release blocks cleartext traffic, and the app appends each path to this URL. */
function checkReleaseApiUrl(apiUrl = ''): void {
  if (URL.canParse(apiUrl) && apiUrl.startsWith('https://') && !apiUrl.endsWith('/')) return;
  throw new Error(
    `A release needs EXPO_PUBLIC_API_URL: the backend's https:// URL, without a trailing slash. Received "${apiUrl}".`,
  );
}

export default function getAppConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV to production when it bundles a release.
  if (process.env.NODE_ENV === 'production') checkReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return createAppConfig('.');
}
