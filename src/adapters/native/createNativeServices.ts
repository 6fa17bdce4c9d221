import type { Services } from '../../services/services';
import { createForecastProviders } from '../forecast/createForecastProviders';
import { createGazetteerSearch } from '../places/gazetteer';
import { TimePicker } from './TimePicker';
import { createAdProvider } from './adProvider';
import { createBackgroundScheduler } from './backgroundScheduler';
import { readBuildConfig } from './buildConfig';
import { createSystemClock } from './clock';
import { createDeviceLocale } from './deviceLocale';
import { readForecastEnvironment } from './environment';
import { createLocationProvider } from './locationProvider';
import { createNotificationScheduler } from './notificationScheduler';
import { createPurchaseClient } from './purchaseClient';
import { createStorage } from './storage';

/** Starts no SDK and opens no connection, so it is safe to call during a background launch. */
export function createNativeServices(): Services {
  const { appVersion, adFreeProductId, bannerUnitId } = readBuildConfig();
  const clock = createSystemClock();
  return {
    appVersion,
    forecastProviders: createForecastProviders({ fetch, clock, appVersion, ...readForecastEnvironment() }),
    placeSearch: createGazetteerSearch(),
    location: createLocationProvider(),
    notifications: createNotificationScheduler(),
    background: createBackgroundScheduler(),
    purchases: createPurchaseClient(adFreeProductId),
    ads: createAdProvider(bannerUnitId),
    storage: createStorage(),
    clock,
    locale: createDeviceLocale(),
    TimePicker,
  };
}
