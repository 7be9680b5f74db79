import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Sets the whole list, because expo-task-manager appends the unused `fetch` mode. */
export const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location', 'audio'];
    return mod;
  });
