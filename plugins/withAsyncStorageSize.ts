import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's database on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    ),
  }));

export default withAsyncStorageSize;
