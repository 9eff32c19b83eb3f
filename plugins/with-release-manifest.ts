import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

/**
 * Every system permission that the project template or a library declares. They are removed by name:
 * tools:node="removeAll" would also remove the app-private signature permission that androidx.core
 * requires to register a broadcast receiver.
 */
const REMOVED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // androidx.media3, a dependency of expo-video
  'android.permission.INTERNET', // template, expo-file-system, expo-video
  'android.permission.READ_EXTERNAL_STORAGE', // template, expo-file-system
  'android.permission.SYSTEM_ALERT_WINDOW', // template
  'android.permission.VIBRATE', // template, expo-haptics
  'android.permission.WAKE_LOCK', // androidx.media3
  'android.permission.WRITE_EXTERNAL_STORAGE', // template, expo-file-system
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': REMOVED_PERMISSIONS.map((permission) => ({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Writes the manifest of the Android release build type, which takes priority over the main and library
 * manifests. `android.blockedPermissions` applies to every build type, and a debug build needs INTERNET
 * to connect to Metro.
 */
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withReleaseManifest;
