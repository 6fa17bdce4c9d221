import type { ComponentType } from 'react';
import type { AdProvider } from './adProvider';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { Clock } from './clock';
import type { DeviceLocale } from './deviceLocale';
import type { ForecastProvider } from './forecastProvider';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationProvider } from './locationProvider';
import type { NotificationScheduler } from './notificationScheduler';
import type { PlaceSearch } from './placeSearch';
import type { PurchaseClient } from './purchaseClient';
import type { TimePickerProps } from './timePicker';

/** Everything outside the JavaScript runtime that the app depends on. An entry point passes it to `App`. */
export type Services = {
  appVersion: string;
  /** The configured providers, in the order in which they are tried. */
  forecastProviders: readonly ForecastProvider[];
  placeSearch: PlaceSearch;
  location: LocationProvider;
  notifications: NotificationScheduler;
  background: BackgroundScheduler;
  purchases: PurchaseClient;
  ads: AdProvider;
  storage: KeyValueStorage;
  clock: Clock;
  locale: DeviceLocale;
  TimePicker: ComponentType<TimePickerProps>;
};
