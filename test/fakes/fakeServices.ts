import { createForecastProviders } from '../../src/adapters/forecast/createForecastProviders';
import type { Place } from '../../src/domain/place';
import { createDefaultSettings, type Settings } from '../../src/domain/settings';
import type { LocalePreferences } from '../../src/services/deviceLocale';
import type { Services } from '../../src/services/services';
import { encodeRecord, type RecordName, type Records } from '../../src/state/records';
import { buildForecast, parseLocalTime, type ForecastOptions } from '../fixtures/buildForecast';
import { PORTLAND } from '../fixtures/places';
import { createFakeClock } from './fakeClock';
import { createFakeLocation } from './fakeLocation';
import { createFakeBackground, createFakeNotifications } from './fakeNotifications';
import { createFakePlaceSearch } from './fakePlaceSearch';
import { createFakePurchases } from './fakePurchases';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createMockWeatherService } from './mockWeatherService';

export type FakeServicesOptions = {
  /** A local time of the forecast's place; 09:00 by default. */
  now?: string;
  /** What the mock weather service answers. */
  weather?: ForecastOptions;
  /** The stored place, by default that of `weather`. Null is a fresh install. */
  place?: Place | null;
  settings?: Partial<Settings>;
  /** The local time at which a stored copy of `weather` was fetched. Without it, no forecast is stored. */
  cachedAt?: string;
  locale?: Partial<LocalePreferences>;
};

export const PROVIDER_SETTINGS = {
  appVersion: '1.0.0',
  weatherApiKey: 'sample-key',
  weatherApiDayCount: undefined,
  contact: 'https://example.com/contact',
};

export const METRIC_LOCALE: LocalePreferences = {
  tempUnit: 'C',
  rainUnit: 'mm',
  windUnit: 'kph',
  uses24HourClock: true,
  isMonthFirst: false,
  timeZone: PORTLAND.tz,
};

export const US_LOCALE: Partial<LocalePreferences> = {
  tempUnit: 'F',
  rainUnit: 'in',
  windUnit: 'mph',
  uses24HourClock: false,
  isMonthFirst: true,
};

export function storeRecord<Name extends RecordName>(storage: FakeStorage, name: Name, record: Records[Name]): void {
  storage.items.set(name, encodeRecord(record));
}

/** The services that need no React Native. The forecast providers are the real ones, over the mock weather service. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const { now = '09:00', cachedAt } = options;
  const weather = { options: options.weather ?? {} };
  const weatherPlace = weather.options.place ?? PORTLAND;
  const { place = weatherPlace } = options;
  const preferences = { ...METRIC_LOCALE, timeZone: weatherPlace.tz, ...options.locale };
  const clock = createFakeClock(parseLocalTime(now, weather.options));

  const storage = createFakeStorage();
  if (place) storeRecord(storage, 'places', { saved: place, device: null });
  if (options.settings)
    storeRecord(storage, 'settings', { ...createDefaultSettings(preferences), ...options.settings });
  if (cachedAt) {
    const forecast = buildForecast({ ...weather.options, fetchedAt: cachedAt });
    storeRecord(storage, 'forecastCache', { forecast, expired: null });
  }

  const weatherService = createMockWeatherService({
    clock,
    getWeather: async () => ({ forecast: buildForecast(weather.options), timeZone: weatherPlace.tz }),
  });

  const services = {
    appVersion: PROVIDER_SETTINGS.appVersion,
    forecastProviders: createForecastProviders({ ...PROVIDER_SETTINGS, fetch: weatherService.fetch, clock }),
    placeSearch: createFakePlaceSearch(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    background: createFakeBackground(),
    purchases: createFakePurchases(),
    storage,
    clock,
    locale: { getPreferences: () => preferences },
  } satisfies Omit<Services, 'ads' | 'TimePicker'>;

  return {
    ...services,
    weatherService,
    /** Changes what the mock weather service answers from now on. */
    setWeather(weatherOptions: ForecastOptions) {
      weather.options = weatherOptions;
    },
    /** Sets the clock to a local time of the forecast's place. */
    setLocalTime: (localTime: string) => clock.setNow(parseLocalTime(localTime, weather.options)),
    failAllProviders(fault: Parameters<typeof weatherService.setFault>[1]) {
      weatherService.setFault('weatherApi', fault);
      weatherService.setFault('metNorway', fault);
    },
  };
}
