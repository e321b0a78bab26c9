import {
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

// expo-notifications adds the push entitlement, which local notifications do not need.
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

// expo-task-manager adds `fetch`, but expo-background-task uses only `processing`.
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes: string[] = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

// Up to API 28, expo-image-picker refuses to open the camera without WRITE_EXTERNAL_STORAGE.
const withStoragePermissionLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, {
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return modConfig;
  });

// Google Play infers from the CAMERA permission that both features are required.
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const features = (modConfig.modResults.manifest['uses-feature'] ??= []);
    for (const name of ['android.hardware.camera', 'android.hardware.camera.autofocus']) {
      if (features.every((feature) => feature.$['android:name'] !== name)) {
        features.push({ $: { 'android:name': name, 'android:required': 'false' } });
      }
    }
    return modConfig;
  });

/**
 * Narrows the library defaults that app.json has no option for. It must be first in `plugins`:
 * mods run in reverse order, and these must run after the libraries' mods.
 */
const withMinimalPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutPushEntitlement,
    withoutBackgroundFetch,
    withStoragePermissionLimit,
    withOptionalCamera,
  ]);

export default withMinimalPermissions;
