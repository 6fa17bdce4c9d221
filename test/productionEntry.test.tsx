// Runs index.ts with the real adapters and state. Only third-party native modules and the global fetch are replaced.
import type * as TestingLibrary from '@testing-library/react-native/pure';
import type * as ReactNative from 'react-native';
import { createDefaultSettings, type Settings } from '../src/domain/settings';
import { encodeRecord } from '../src/state/records';
import { createMockWeatherService, type MockWeatherService } from './fakes/mockWeatherService';
import { buildForecast, parseLocalTime } from './fixtures/buildForecast';
import { PORTLAND } from './fixtures/places';

const mockStoredItems = new Map<string, string>();
const mockDefineTask = jest.fn();
const mockScheduleNotification = jest.fn(async (_request: unknown) => 'notification-id');
const mockInitConnection = jest.fn(async () => true);
const mockGetAvailablePurchases = jest.fn();
const mockEvaluateAdSdk = jest.fn();
const mockBannerAd = jest.fn((_props: unknown) => null);

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockStoredItems.get(key) ?? null,
  setItem: async (key: string, value: string) => void mockStoredItems.set(key, value),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { adFreeProductId: 'remove_ads', bannerUnitIds: { ios: 'banner-unit', android: 'banner-unit' } },
  },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ measurementSystem: 'metric', temperatureUnit: 'celsius', regionCode: 'DE' }],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles', uses24hourClock: true }],
}));
jest.mock('expo-task-manager', () => ({ defineTask: mockDefineTask }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async () => undefined,
  unregisterTaskAsync: async () => undefined,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  cancelScheduledNotificationAsync: async () => undefined,
  getLastNotificationResponse: () => null,
  getNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: mockScheduleNotification,
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo-iap', () => ({
  finishTransaction: async () => undefined,
  getAvailablePurchases: mockGetAvailablePurchases,
  initConnection: mockInitConnection,
  purchaseErrorListener: () => undefined,
  purchaseUpdatedListener: () => undefined,
}));
jest.mock('react-native-google-mobile-ads', () => {
  mockEvaluateAdSdk();
  return {
    AdsConsent: { gatherConsent: async () => ({ canRequestAds: true }) },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: mockBannerAd,
    BannerAdSize: { BANNER: 'BANNER' },
    MobileAds: () => ({ initialize: async () => [] }),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With an empty cache, Jest transforms the whole app inside the first test.
jest.setTimeout(120_000);

let weather: MockWeatherService;
let testingLibrary: typeof TestingLibrary;

function storeRecords(settings: Partial<Settings> = {}) {
  const defaults = createDefaultSettings({ tempUnit: 'C', rainUnit: 'mm', windUnit: 'kph' });
  mockStoredItems.set('settings', encodeRecord({ ...defaults, ...settings }));
  mockStoredItems.set('places', encodeRecord({ saved: PORTLAND, device: null }));
}

/** Evaluates index.ts, as a launch does, and returns the root component that it registers. */
function loadEntry() {
  const { AppRegistry } = jest.requireActual<typeof ReactNative>('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  return getRootComponent();
}

async function launchApp() {
  const Root = loadEntry();
  return testingLibrary.render(<Root />);
}

function runBackgroundTask(): Promise<string> {
  loadEntry();
  const [, executeTask] = mockDefineTask.mock.lastCall!;
  return executeTask();
}

beforeEach(() => {
  // index.ts creates its store at module scope, so each test needs a new module registry, with React and its renderer.
  jest.resetModules();
  jest.clearAllMocks();
  testingLibrary = jest.requireActual('@testing-library/react-native/pure');
  jest.useFakeTimers({ now: new Date(parseLocalTime('09:00')) });
  mockStoredItems.clear();
  mockGetAvailablePurchases.mockResolvedValue([]);
  process.env.EXPO_PUBLIC_WEATHERAPI_KEY = 'test-key';
  process.env.EXPO_PUBLIC_CONTACT = 'contact.invalid';
  weather = createMockWeatherService({
    clock: { getNow: () => new Date() },
    getWeather: async () => ({ forecast: buildForecast(), timeZone: PORTLAND.tz }),
  });
  // Evaluating `expo` installs its own global fetch, so it comes before the replacement.
  jest.requireActual('expo');
  Object.assign(globalThis, { fetch: weather.fetch });
});

afterEach(async () => {
  await testingLibrary.cleanup();
  jest.useRealTimers();
});

describe('foreground launch', () => {
  test('a fresh install shows first run', async () => {
    const app = await launchApp();

    expect(await app.findByRole('button', { name: 'Get started' })).toBeTruthy();
  });

  test('first run does not load the ad SDK', async () => {
    const app = await launchApp();
    await app.findByRole('button', { name: 'Get started' });

    expect(mockEvaluateAdSdk).not.toHaveBeenCalled();
  });

  test('a stored place gets a forecast and advice', async () => {
    storeRecords();

    const app = await launchApp();

    expect(await app.findByText('Good now')).toBeTruthy();
  });

  test("the banner requests the build's ad unit", async () => {
    storeRecords();

    await launchApp();

    await testingLibrary.waitFor(() =>
      expect(mockBannerAd.mock.lastCall?.[0]).toMatchObject({ unitId: 'banner-unit' }),
    );
  });

  test("the ad SDK is not loaded when the store reports the build's product as owned", async () => {
    storeRecords();
    mockGetAvailablePurchases.mockResolvedValue([{ productId: 'remove_ads', purchaseState: 'purchased' }]);

    const app = await launchApp();
    await app.findByText('Good now');
    await testingLibrary.waitFor(() => expect(mockStoredItems.get('entitlement')).toContain('"adFree":true'));

    expect(mockEvaluateAdSdk).not.toHaveBeenCalled();
  });
});

describe('background launch', () => {
  beforeEach(() => storeRecords({ notifyEnabled: true }));

  test("the task requests the stored place's forecast with the build's key", async () => {
    await runBackgroundTask();

    expect(weather.requests.map(({ url }) => url)).toEqual([expect.stringContaining('key=test-key&q=45.52,-122.68')]);
  });

  test('the task schedules one notification for 19:00 before a good day', async () => {
    await runBackgroundTask();

    expect(mockScheduleNotification.mock.calls).toMatchObject([
      [{ content: { data: { forDate: '2026-05-13' } }, trigger: { date: new Date(parseLocalTime('19:00')) } }],
    ]);
  });

  test("the fallback request carries the build's version and contact", async () => {
    weather.setFault('weatherApi', { type: 'network' });

    await runBackgroundTask();

    expect(weather.requests.at(-1)?.headers['user-agent']).toBe('CarWashWeatherPlanner/1.2.3 contact.invalid');
  });

  test('the task reports a failure when no provider answers', async () => {
    weather.setFault('weatherApi', { type: 'network' });
    weather.setFault('metNorway', { type: 'network' });

    expect(await runBackgroundTask()).toBe('failed');
  });

  test('the task reports a success when a provider answers', async () => {
    expect(await runBackgroundTask()).toBe('success');
  });

  test('the task starts neither the store connection nor the ad SDK', async () => {
    await runBackgroundTask();

    expect(mockInitConnection).not.toHaveBeenCalled();
    expect(mockEvaluateAdSdk).not.toHaveBeenCalled();
  });
});
