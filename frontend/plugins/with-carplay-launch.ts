import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// A debug build is excluded because expo-dev-client selects its bundle on the phone's screen.
const SCENE_OBSERVER_SOURCE = `#if !DEBUG
    _ = NotificationCenter.default.addObserver(
      forName: UIScene.willConnectNotification,
      object: nil,
      queue: .main
    ) { notification in
      guard let scene = notification.object as? UIScene,
        scene.session.role.rawValue == "CPTemplateApplicationSceneSessionRoleApplication" else {
        return
      }
      // Does nothing when the host exists. A phone scene that connects later reuses the host.
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif`;

/**
 * Starts React Native when the CarPlay scene connects. Expo starts it only from the phone scene,
 * so a launch from the car would run no JavaScript. Remove this when Expo starts it for any scene.
 */
export const withCarPlayLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SCENE_OBSERVER_SOURCE,
      tag: 'carplay-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
