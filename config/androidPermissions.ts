/** Permissions that Expo's template or a library declares and the app does not use. The manifest merger removes them. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template and expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-location
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.USE_LOCATION_BUTTON',
  // The Google Mobile Ads SDK
  'com.google.android.gms.permission.AD_ID',
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'android.permission.ACCESS_ADSERVICES_TOPICS',
  // Firebase Cloud Messaging and the Play install referrer, both dependencies of expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
