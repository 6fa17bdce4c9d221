import { screen } from '@testing-library/react-native';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { storeRecord } from '../fakes/fakeServices';
import { pressControl, renderApp } from '../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

test.each(['no_answer', 'failed'])('a banner whose result is "%s" takes no space', async (bannerResult) => {
  const services = createFakeAppServices();
  services.ads.bannerResult = bannerResult;

  await renderApp(services);

  expect(screen.getByLabelText('Advertisement', INCLUDE_HIDDEN)).toHaveStyle({ height: 0 });
});

test('no banner is requested without consent', async () => {
  const services = createFakeAppServices();
  services.ads.consent.canRequestAds = false;

  await renderApp(services);

  expect(screen.queryByText('Sample banner', INCLUDE_HIDDEN)).toBeNull();
});

test('the ad SDK never starts for an ad-free user', async () => {
  const services = createFakeAppServices();
  storeRecord(services.storage, 'entitlement', { adFree: true, purchaseToken: 'token' });

  await renderApp(services);
  await pressControl('Settings');

  expect(services.ads.startCount).toBe(0);
});

test('the banner is on Today only', async () => {
  await renderApp(createFakeAppServices());

  await pressControl('Days');

  expect(screen.queryByText('Sample banner')).toBeNull();
});
