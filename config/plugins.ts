import type { ExpoConfig } from 'expo/config';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/colors';
import type { BuildValues } from './buildValues';

const LOCATION_PROMPT =
  'Your approximate location is sent only to the weather service, to get the forecast for your area.';

export function createPlugins({ isProduction, adMobAppIds }: BuildValues): ExpoConfig['plugins'] {
  return [
    'expo-background-task',
    'expo-font',
    'expo-iap',
    // Release builds are minified, and the consent SDK's documentation requires this rule.
    [
      'expo-build-properties',
      { android: { extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }' } },
    ],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    // The app is in English only, so a right-to-left phone language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PROMPT,
        isIosReducedAccuracyByDefault: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: LIGHT_PALETTE.accent, enableRemoteNotifications: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 184,
        backgroundColor: LIGHT_PALETTE.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PALETTE.background },
      },
    ],
    [
      'react-native-google-mobile-ads',
      { iosAppId: adMobAppIds.ios, androidAppId: adMobAppIds.android, delayAppMeasurementInit: true },
    ],
  ];
}
