import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

interface ManifestElement {
  $: { 'android:name': string };
}

const CAR_SERVICE_NAME = 'com.margelo.nitro.swe.iternio.reactnativeautoplay.AndroidAutoService';
const CAR_METADATA_NAME = 'com.google.android.gms.car.application';

function addRemovalMarker(name: string, elements: ManifestElement[] = []): ManifestElement[] {
  const marker = { $: { 'android:name': name, 'tools:node': 'remove' } };
  return [...elements.filter((element) => element.$['android:name'] !== name), marker];
}

/** Removes the car library's manifest entries, so that Android Auto and Play see no car app. */
export const withoutAndroidAutoService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = addRemovalMarker(CAR_SERVICE_NAME, application.service);
    application['meta-data'] = addRemovalMarker(CAR_METADATA_NAME, application['meta-data']);
    return mod;
  });
