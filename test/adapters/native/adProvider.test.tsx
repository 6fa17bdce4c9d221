import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { View } from 'react-native';
import { createAdProvider } from '../../../src/adapters/native/adProvider';

const mockConsent = { gatherConsent: jest.fn(), getConsentInfo: jest.fn(), showPrivacyOptionsForm: jest.fn() };
const mockInitialize = jest.fn();
const mockBannerAd = jest.fn((props: object) => createElement(View, { ...props, testID: 'banner-ad' }));
let mockIsSdkEvaluated = false;

jest.mock('react-native-google-mobile-ads', () => {
  mockIsSdkEvaluated = true;
  return {
    AdsConsent: mockConsent,
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: mockBannerAd,
    BannerAdSize: { BANNER: 'BANNER' },
    MobileAds: () => ({ initialize: mockInitialize }),
  };
});

const UNIT_ID = 'banner-unit-id';
const ALLOWED = { canRequestAds: true, privacyOptionsRequirementStatus: 'NOT_REQUIRED' };
const REFUSED = { canRequestAds: false, privacyOptionsRequirementStatus: 'REQUIRED' };

const ads = createAdProvider(UNIT_ID);
const wasSdkEvaluatedBeforeStart = mockIsSdkEvaluated;

beforeEach(() => jest.clearAllMocks());

test('importing and creating the provider does not evaluate the ad package', () => {
  expect(wasSdkEvaluatedBeforeStart).toBe(false);
});

describe('consent', () => {
  test('the ad SDK is initialised when ads are allowed', async () => {
    mockConsent.gatherConsent.mockResolvedValue(ALLOWED);

    await ads.start();

    expect(mockInitialize).toHaveBeenCalledTimes(1);
  });

  test('the ad SDK is not initialised without consent', async () => {
    mockConsent.gatherConsent.mockResolvedValue(REFUSED);

    await ads.start();

    expect(mockInitialize).not.toHaveBeenCalled();
  });

  test('start reports that the privacy options must be offered', async () => {
    mockConsent.gatherConsent.mockResolvedValue(REFUSED);

    expect(await ads.start()).toEqual({ canRequestAds: false, isPrivacyOptionsRequired: true });
  });

  test('the stored consent applies when the update fails', async () => {
    mockConsent.gatherConsent.mockRejectedValue(new Error('consent-update-failed'));
    mockConsent.getConsentInfo.mockResolvedValue(ALLOWED);

    expect(await ads.start()).toEqual({ canRequestAds: true, isPrivacyOptionsRequired: false });
  });

  test('consent given on the privacy options form initialises the ad SDK', async () => {
    mockConsent.showPrivacyOptionsForm.mockResolvedValue(ALLOWED);

    await ads.showPrivacyOptions();

    expect(mockInitialize).toHaveBeenCalledTimes(1);
  });
});

describe('banner', () => {
  const props = { onLoaded: jest.fn(), onFailed: jest.fn() };

  async function renderBanner() {
    await render(<ads.Banner {...props} />);
    return screen.getByTestId('banner-ad');
  }

  test('the banner has the 320 × 50 size and the configured unit', async () => {
    expect((await renderBanner()).props).toMatchObject({ size: 'BANNER', unitId: UNIT_ID });
  });

  test('the request is non-personalised and has no targeting data', async () => {
    expect((await renderBanner()).props.requestOptions).toEqual({ requestNonPersonalizedAdsOnly: true });
  });

  test('a loaded ad calls onLoaded', async () => {
    await fireEvent(await renderBanner(), 'adLoaded');

    expect(props.onLoaded).toHaveBeenCalledTimes(1);
  });

  test('a failed request calls onFailed', async () => {
    await fireEvent(await renderBanner(), 'adFailedToLoad');

    expect(props.onFailed).toHaveBeenCalledTimes(1);
  });
});
