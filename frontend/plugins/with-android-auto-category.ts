import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/**
 * The car library reads this name from the root project first. The `ReactNativeAutoPlay_` name in
 * its README has no effect, because the library's own gradle.properties overrides the app's.
 */
const CATEGORY_PROPERTY = 'androidAutoAppCategory';

/**
 * Android Auto has no driving-aid category, and `poi` is the closest. The library's default,
 * `navigation`, would add map permissions and `geo:` intent filters.
 */
export const withAndroidAutoCategory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      CATEGORY_PROPERTY,
      'poi',
    );
    return mod;
  });
