import { Platform } from 'react-native';
import { readBuildConfig } from '../../../src/adapters/native/buildConfig';

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { adFreeProductId: 'remove_ads', bannerUnitIds: { ios: 'ios-unit', android: 'android-unit' } },
  },
}));

test("the build's values are read with this platform's banner unit", () => {
  expect(readBuildConfig()).toEqual({
    appVersion: '1.2.3',
    adFreeProductId: 'remove_ads',
    bannerUnitId: `${Platform.OS}-unit`,
  });
});
