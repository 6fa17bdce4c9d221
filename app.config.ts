// Expo transpiles only this file; tsx lets it import the TypeScript modules in config/.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BLOCKED_ANDROID_PERMISSIONS } from './config/androidPermissions';
import { readBuildValues } from './config/buildValues';
import { createPlugins } from './config/plugins';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { withoutAndroidDeviceTransfer } from './config/withoutAndroidDeviceTransfer';
import { version } from './package.json';

export default function createAppConfig(): ExpoConfig {
  const buildValues = readBuildValues(process.env);
  const { isProduction, bundleId, easProjectId, adFreeProductId, bannerUnitIds } = buildValues;

  return withoutAndroidDeviceTransfer({
    // The label under the icon fits about 12 characters. The store listings carry the full name.
    name: 'Wash Planner',
    slug: 'car-wash-weather-planner',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: bundleId,
      icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Only a development build needs plain HTTP, to reach Metro.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isProduction },
        RCTAsyncStorageExcludeFromBackup: true,
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: bundleId,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins(buildValues),
    // src/adapters/native/buildConfig.ts reads the first two at run time.
    extra: { adFreeProductId, bannerUnitIds, eas: { projectId: easProjectId } },
  });
}
