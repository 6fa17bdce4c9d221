// What a production build may declare. An addition here needs a matching change in docs/privacy.md.

export const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

/**
 * Permissions of Maven dependencies, whose manifests only Gradle downloads. They are listed here so that the check
 * fails when one is no longer blocked.
 */
export const KNOWN_MAVEN_PERMISSIONS = [
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'android.permission.ACCESS_ADSERVICES_TOPICS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

/** Attributes and meta-data of the manifest's `application` element. */
export const EXPECTED_ANDROID_VALUES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  'android:usesCleartextTraffic': undefined,
  'com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT': 'true',
  'expo.modules.updates.ENABLED': 'false',
};

export const EXPECTED_INFO_PLIST_VALUES = {
  BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  GADDelayAppMeasurementInit: true,
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
  NSLocationDefaultAccuracyReduced: true,
  RCTAsyncStorageExcludeFromBackup: true,
  UIBackgroundModes: ['fetch', 'processing'],
  // expo-dev-client's build phase deletes these two from a release build, provided that they have these values.
  NSBonjourServices: ['_expo._tcp'],
  NSLocalNetworkUsageDescription:
    'Expo Dev Launcher uses the local network to discover and connect to development servers running on your computer.',
};

/** Keys that may have any value. */
export const ALLOWED_INFO_PLIST_KEYS = [
  'CADisableMinimumFrameDurationOnPhone',
  'CFBundleDevelopmentRegion',
  'CFBundleDisplayName',
  'CFBundleExecutable',
  'CFBundleIdentifier',
  'CFBundleInfoDictionaryVersion',
  'CFBundleName',
  'CFBundlePackageType',
  'CFBundleShortVersionString',
  'CFBundleSignature',
  'CFBundleURLTypes',
  'CFBundleVersion',
  'ExpoLocalization_supportsRTL',
  'ExpoLocation_motionActivityEnabled',
  'GADApplicationIdentifier',
  'ITSAppUsesNonExemptEncryption',
  'LSMinimumSystemVersion',
  'LSRequiresIPhoneOS',
  'NSLocationWhenInUseUsageDescription',
  'RCTMetroPort',
  'UIApplicationSceneManifest',
  'UILaunchStoryboardName',
  'UIRequiredDeviceCapabilities',
  'UIRequiresFullScreen',
  'UIStatusBarStyle',
  'UISupportedInterfaceOrientations',
  'UIUserInterfaceStyle',
  'UIViewControllerBasedStatusBarAppearance',
];
