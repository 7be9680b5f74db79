import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/**
 * Android Auto has no driving-aid category, and `poi` is the closest. The library's default,
 * `navigation`, would add map permissions and `geo:` intent filters.
 */
export const withAndroidAutoCategory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'ReactNativeAutoPlay_androidAutoAppCategory',
      'poi',
    );
    return mod;
  });
