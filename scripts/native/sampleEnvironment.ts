import type { RequiredVariableName } from '../../config/buildValues';

/** Well-formed values that let a production configuration be evaluated. They identify no account, and no check sends them. */
export const SAMPLE_PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_WEATHERAPI_KEY: 'sample-key',
  EXPO_PUBLIC_CONTACT: 'sample.invalid',
  APP_BUNDLE_ID: 'com.example.sample',
  EAS_PROJECT_ID: '00000000-0000-0000-0000-000000000000',
  AD_FREE_PRODUCT_ID: 'sample_product',
  ADMOB_IOS_APP_ID: 'ca-app-pub-0000000000000000~0000000001',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-0000000000000000~0000000002',
  ADMOB_IOS_BANNER_UNIT_ID: 'ca-app-pub-0000000000000000/0000000003',
  ADMOB_ANDROID_BANNER_UNIT_ID: 'ca-app-pub-0000000000000000/0000000004',
} satisfies Record<RequiredVariableName | 'APP_VARIANT', string>;
