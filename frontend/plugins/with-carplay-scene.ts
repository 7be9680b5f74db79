import {
  type ConfigPlugin,
  type InfoPlist,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

const CARPLAY_SCENE = {
  UISceneClassName: 'CPTemplateApplicationScene',
  UISceneConfigurationName: 'CarPlayHeadUnit',
  // Defined by @iternio/react-native-auto-play.
  UISceneDelegateClassName: 'HeadUnitSceneDelegate',
};

const withDrivingTaskEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.carplay-driving-task'] = true;
    return mod;
  });

/** Adds the CarPlay scene beside Expo's phone scene, with the entitlement that it needs. */
export const withCarPlayScene: ConfigPlugin = (config) =>
  withInfoPlist(withDrivingTaskEntitlement(config), (mod) => {
    const manifest = mod.modResults.UIApplicationSceneManifest as
      { UISceneConfigurations: InfoPlist } | undefined;
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...manifest?.UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [CARPLAY_SCENE],
      },
    };
    return mod;
  });
