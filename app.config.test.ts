import { runExpoCommand } from './dev/server/processes';

const MAP_KEY_META_DATA_NAME = 'com.google.android.geo.API_KEY';

/** Runs the config plugins, and returns the native files that they produce. */
async function resolveNativeConfig(mapKeys: { ios?: string; android?: string }) {
  const output = await runExpoCommand(['config', '--type', 'introspect', '--json'], {
    EXPO_NO_DOTENV: '1',
    GOOGLE_MAPS_IOS_API_KEY: mapKeys.ios,
    GOOGLE_MAPS_ANDROID_API_KEY: mapKeys.android,
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const mapKeyElement = application['meta-data'].find(({ $ }) => $['android:name'] === MAP_KEY_META_DATA_NAME);
  return {
    config,
    infoPlist: ios.infoPlist,
    gradleProperties: android.gradleProperties,
    applicationAttributes: application.$,
    androidPermissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    mapKeys: { ios: ios.infoPlist.GMSApiKey, android: mapKeyElement?.$['android:value'] },
  };
}

describe('without settings', () => {
  let resolved;
  beforeAll(async () => {
    resolved = await resolveNativeConfig({});
  });

  test('the app targets iOS and Android under one identifier', () => {
    expect(resolved.config).toMatchObject({
      platforms: ['ios', 'android'],
      ios: { bundleIdentifier: 'app.spokeday' },
      android: { package: 'app.spokeday' },
    });
  });

  test('the scheme is that of the sign-in redirect', () => {
    expect(resolved.config.scheme).toBe('spokeday');
  });

  test('iOS asks only for the camera, photos and location in use, each with its reason', () => {
    // expo-dev-client adds the local network entry, and removes it from a release.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = resolved.infoPlist;

    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photos of a bike'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos you choose'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('nearby jobs'),
    });
  });

  test('Android declares no microphone, motion, overlay or background location permission', () => {
    // The build merges CAMERA from the manifest of expo-image-picker, which needs storage access before Android 13.
    expect(resolved.androidPermissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('AsyncStorage holds 256 MB on Android', () => {
    expect(resolved.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('Android backups exclude SecureStore', () => {
    expect(resolved.applicationAttributes).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('cleartext traffic is blocked', () => {
    expect(resolved.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(resolved.applicationAttributes).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('the repository supplies no map key', () => {
    expect(resolved.mapKeys).toEqual({ ios: undefined, android: undefined });
    expect(resolved.config.extra.hasGoogleMapsKey).toEqual({ ios: false, android: false });
  });
});

test('map keys come from the environment', async () => {
  const mapKeys = { ios: 'ios-key', android: 'android-key' };

  const resolved = await resolveNativeConfig(mapKeys);

  expect(resolved.mapKeys).toEqual(mapKeys);
  expect(resolved.config.extra.hasGoogleMapsKey).toEqual({ ios: true, android: true });
});

test.each([undefined, 'http://api.example.com'])(
  'a release export fails with EXPO_PUBLIC_API_URL %s',
  async (apiUrl) => {
    const environment = { EXPO_NO_DOTENV: '1', NODE_ENV: undefined, EXPO_PUBLIC_API_URL: apiUrl };

    await expect(runExpoCommand(['export'], environment)).rejects.toThrow('A release needs EXPO_PUBLIC_API_URL');
  },
);
