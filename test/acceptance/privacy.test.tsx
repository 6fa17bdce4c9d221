import { createFakeAppServices } from '../fakes/fakeAppServices';
import { pressControl, renderApp, typeSearchText } from '../support/renderApp';

/** Goes through first run by device location, every tab and a place search, with both providers called. */
async function visitEveryScreen() {
  const services = createFakeAppServices({ place: null });
  services.weatherService.setFault('weatherApi', { type: 'response', status: 503, body: '' });
  await renderApp(services);
  for (const name of ['Get started', 'Continue', 'Use my location', 'Days', 'Timeline', 'Settings'])
    await pressControl(name);
  await pressControl('Location, Near Portland');
  await typeSearchText('phoen');
  await pressControl('Phoenix, Arizona, United States');
  await pressControl('About and limits');
  return services.weatherService.requests;
}

test('the only requests are forecast requests with rounded coordinates', async () => {
  const transports = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  Object.assign(globalThis, transports);

  const requests = await visitEveryScreen();

  expect(requests.map(({ url }) => decodeURIComponent(url))).toEqual([
    'https://api.weatherapi.com/v1/forecast.json?key=sample-key&q=45.52,-122.68&days=3',
    'https://api.met.no/weatherapi/locationforecast/2.0/complete?lat=45.52&lon=-122.68',
    'https://api.weatherapi.com/v1/forecast.json?key=sample-key&q=33.45,-112.07&days=3',
    'https://api.met.no/weatherapi/locationforecast/2.0/complete?lat=33.45&lon=-112.07',
  ]);
  for (const transport of Object.values(transports)) expect(transport).not.toHaveBeenCalled();
});

test('search text is in no request', async () => {
  const requests = await visitEveryScreen();

  expect(JSON.stringify(requests)).not.toMatch(/phoen/i);
});
