export type Environment = Readonly<Record<string, string | undefined>>;

type Format = { pattern: RegExp; description: string };

/** Google's sample publisher, whose IDs serve only test ads. */
const TEST_PUBLISHER = 'ca-app-pub-3940256099942544';

const ADMOB_APP_ID: Format = {
  pattern: new RegExp(`^(?!${TEST_PUBLISHER})ca-app-pub-\\d{16}~\\d+$`),
  description: "your AdMob app ID, which contains '~'",
};
const ADMOB_UNIT_ID: Format = {
  pattern: new RegExp(`^(?!${TEST_PUBLISHER})ca-app-pub-\\d{16}/\\d+$`),
  description: "your AdMob ad unit ID, which contains '/'",
};

/** The variables that a production build requires. .env.example describes them. */
const REQUIRED_FORMATS = {
  EXPO_PUBLIC_WEATHERAPI_KEY: { pattern: /^\S+$/, description: 'a WeatherAPI.com key' },
  EXPO_PUBLIC_CONTACT: { pattern: /\S+\.\S+/, description: 'an email address or a website' },
  APP_BUNDLE_ID: {
    pattern: /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
    description: 'a reverse domain name of letters and digits',
  },
  EAS_PROJECT_ID: { pattern: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, description: 'a UUID' },
  AD_FREE_PRODUCT_ID: {
    pattern: /^[a-z0-9][a-z0-9_.]*$/,
    description: 'lower-case letters, digits, underscores and periods',
  },
  ADMOB_IOS_APP_ID: ADMOB_APP_ID,
  ADMOB_ANDROID_APP_ID: ADMOB_APP_ID,
  ADMOB_IOS_BANNER_UNIT_ID: ADMOB_UNIT_ID,
  ADMOB_ANDROID_BANNER_UNIT_ID: ADMOB_UNIT_ID,
} satisfies Record<string, Format>;

export type RequiredVariableName = keyof typeof REQUIRED_FORMATS;

type PlatformValues = { ios: string; android: string };

export type BuildValues = {
  isProduction: boolean;
  bundleId: string;
  easProjectId: string | undefined;
  adFreeProductId: string;
  adMobAppIds: PlatformValues;
  bannerUnitIds: PlatformValues;
};

function assertProductionEnvironment(environment: Environment): void {
  const problems = Object.entries(REQUIRED_FORMATS).flatMap(([name, { pattern, description }]) => {
    const value = environment[name]?.trim();
    if (!value) return [`${name} is missing`];
    return pattern.test(value) ? [] : [`${name} is invalid: expected ${description}`];
  });
  if (problems.length === 0) return;
  throw new Error(
    ['A production build needs these environment variables (see .env.example):', ...problems].join('\n- '),
  );
}

/** Throws when APP_VARIANT is unknown, or is "production" while a required variable is missing or invalid. */
export function readBuildValues(environment: Environment): BuildValues {
  const variant = environment.APP_VARIANT || 'development';
  if (variant !== 'development' && variant !== 'production') {
    throw new Error(`APP_VARIANT is "${variant}": expected "development" or "production"`);
  }
  const isProduction = variant === 'production';
  if (isProduction) assertProductionEnvironment(environment);

  const readValue = (name: RequiredVariableName) => environment[name]?.trim() ?? '';
  // AdMob suspends accounts for taps on live ads during development, so only production reads the real IDs.
  const readAdId = (name: RequiredVariableName, testId: string) => (isProduction ? readValue(name) : testId);

  return {
    isProduction,
    bundleId: readValue('APP_BUNDLE_ID') || 'com.example.carwashweatherplanner',
    easProjectId: readValue('EAS_PROJECT_ID') || undefined,
    adFreeProductId: readValue('AD_FREE_PRODUCT_ID') || 'remove_ads',
    adMobAppIds: {
      ios: readAdId('ADMOB_IOS_APP_ID', `${TEST_PUBLISHER}~1458002511`),
      android: readAdId('ADMOB_ANDROID_APP_ID', `${TEST_PUBLISHER}~3347511713`),
    },
    bannerUnitIds: {
      ios: readAdId('ADMOB_IOS_BANNER_UNIT_ID', `${TEST_PUBLISHER}/2934735716`),
      android: readAdId('ADMOB_ANDROID_BANNER_UNIT_ID', `${TEST_PUBLISHER}/6300978111`),
    },
  };
}
