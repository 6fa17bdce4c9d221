import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readBuildValues } from '../../config/buildValues';
import { SAMPLE_PRODUCTION_ENVIRONMENT as PRODUCTION } from '../../scripts/native/sampleEnvironment';

const REQUIRED_NAMES = Object.keys(PRODUCTION).filter((name) => name !== 'APP_VARIANT');
const EXAMPLE_ENVIRONMENT = parseEnv(readFileSync('.env.example', 'utf8'));

describe('production', () => {
  test('the values come from the environment', () => {
    expect(readBuildValues(PRODUCTION)).toEqual({
      isProduction: true,
      bundleId: PRODUCTION.APP_BUNDLE_ID,
      easProjectId: PRODUCTION.EAS_PROJECT_ID,
      adFreeProductId: PRODUCTION.AD_FREE_PRODUCT_ID,
      adMobAppIds: { ios: PRODUCTION.ADMOB_IOS_APP_ID, android: PRODUCTION.ADMOB_ANDROID_APP_ID },
      bannerUnitIds: { ios: PRODUCTION.ADMOB_IOS_BANNER_UNIT_ID, android: PRODUCTION.ADMOB_ANDROID_BANNER_UNIT_ID },
    });
  });

  test('one error names every missing variable', () => {
    const expectedLines = REQUIRED_NAMES.map((name) => `- ${name} is missing`).join('\n');

    expect(() => readBuildValues({ APP_VARIANT: 'production' })).toThrow(expectedLines);
  });

  test('a blank value is missing', () => {
    expect(() => readBuildValues({ ...PRODUCTION, EXPO_PUBLIC_CONTACT: ' ' })).toThrow(
      'EXPO_PUBLIC_CONTACT is missing',
    );
  });

  test.each([
    ['ADMOB_IOS_APP_ID', PRODUCTION.ADMOB_IOS_BANNER_UNIT_ID],
    ['ADMOB_IOS_BANNER_UNIT_ID', PRODUCTION.ADMOB_IOS_APP_ID],
    ['ADMOB_ANDROID_BANNER_UNIT_ID', 'ca-app-pub-3940256099942544/6300978111'],
    ['APP_BUNDLE_ID', 'com.example.car-wash'],
    ['EXPO_PUBLIC_CONTACT', 'none'],
  ])('%s=%s is invalid', (name, value) => {
    expect(() => readBuildValues({ ...PRODUCTION, [name]: value })).toThrow(`${name} is invalid`);
  });
});

describe('development', () => {
  test('an unedited copy of .env.example gives the defaults', () => {
    expect(readBuildValues(EXAMPLE_ENVIRONMENT)).toEqual(readBuildValues({}));
  });

  test("Google's test ad IDs replace the real ones", () => {
    const { adMobAppIds, bannerUnitIds } = readBuildValues({ ...PRODUCTION, APP_VARIANT: 'development' });

    const testId = expect.stringContaining('ca-app-pub-3940256099942544');
    expect([adMobAppIds, bannerUnitIds]).toEqual(Array(2).fill({ ios: testId, android: testId }));
  });

  test('the real bundle ID is kept, so that purchases can be tested', () => {
    expect(readBuildValues({ APP_BUNDLE_ID: 'com.example.real' }).bundleId).toBe('com.example.real');
  });
});

test('an unknown APP_VARIANT is refused', () => {
  expect(() => readBuildValues({ APP_VARIANT: 'prod' })).toThrow('APP_VARIANT is "prod"');
});

test('.env.example lists every required variable', () => {
  expect(Object.keys(EXAMPLE_ENVIRONMENT)).toEqual(expect.arrayContaining(REQUIRED_NAMES));
});
