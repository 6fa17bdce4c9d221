// Drives the store as the app does. Importing this module enables fake timers for the test file.
import { refreshForecast } from '../../src/state/forecastRefresh';
import { advanceClock, resumeApp, subscribeToServices } from '../../src/state/lifecycle';
import { createTestStore } from '../support/createTestStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs all the work that is not waiting for a timer or for a service that does not answer. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Lets every service timeout expire. The fake `Clock` does not move. */
export function expireTimeouts() {
  return jest.advanceTimersByTimeAsync(60_000);
}

/** A cold start. Call it again with the same services for a restart. */
export async function openApp(services) {
  const store = createTestStore(services);
  subscribeToServices(store);
  void resumeApp(store);
  await flushPromises();
  return store;
}

export async function returnToForeground(store) {
  void resumeApp(store);
  await flushPromises();
}

/** The minute timer of the open app fires at `localTime`. */
export async function advanceClockTo(store, localTime) {
  store.services.setLocalTime(localTime);
  void advanceClock(store);
  await flushPromises();
}

export async function fetchWeather(store, weather) {
  store.services.setWeather(weather);
  await refreshForecast(store);
}

export function getStoredRecord({ storage }, name) {
  return JSON.parse(storage.items.get(name)).data;
}

export function createPendingPromise() {
  return new Promise(() => undefined);
}

export function createRejection() {
  return Promise.reject(new Error('The service failed'));
}

/** Delays the results of `service[methodName]`. The returned array receives one release function per call. */
export function deferResults(service, methodName) {
  const method = service[methodName];
  const releases = [];
  service[methodName] = (...methodArguments) => {
    const result = method(...methodArguments);
    return new Promise((resolve) =>
      releases.push(() => {
        resolve(result);
        return flushPromises();
      }),
    );
  };
  return releases;
}
