import { Platform } from 'react-native';
import { version as appVersion } from '../package.json';
import { createForecastProviders } from '../src/adapters/forecast/createForecastProviders';
import { TimePicker } from '../src/adapters/native/TimePicker';
import { createSystemClock } from '../src/adapters/native/clock';
import { createDeviceLocale } from '../src/adapters/native/deviceLocale';
import { readForecastEnvironment } from '../src/adapters/native/environment';
import { createLocationProvider } from '../src/adapters/native/locationProvider';
import { createNotificationScheduler } from '../src/adapters/native/notificationScheduler';
import { createStorage } from '../src/adapters/native/storage';
import { createGazetteerSearch } from '../src/adapters/places/gazetteer';
import type { Services } from '../src/services/services';
import { createFakeAppServices } from '../test/fakes/fakeAppServices';

/** Every real service that Expo Go can run. It has no store, ads or background tasks. */
export function createLiveServices(): Services {
  const fakes = createFakeAppServices();
  fakes.ads.consent.canRequestAds = false;
  fakes.purchases.connection = 'unreachable';
  const clock = createSystemClock();
  const phoneServices = Platform.OS === 'web' ? {} : { notifications: createNotificationScheduler(), TimePicker };
  return {
    ...fakes,
    ...phoneServices,
    appVersion,
    forecastProviders: createForecastProviders({ ...readForecastEnvironment(), fetch, clock, appVersion }),
    placeSearch: createGazetteerSearch(),
    location: createLocationProvider(),
    storage: createStorage(),
    locale: createDeviceLocale(),
    clock,
  };
}
