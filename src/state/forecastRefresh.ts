import type { Forecast } from '../domain/forecast';
import { hasHourAt, isExpired, isRefreshDue } from '../domain/forecastAge';
import type { Place } from '../domain/place';
import type { ForecastFailure } from '../services/forecastProvider';
import type { Services } from '../services/services';
import { getActivePlace, type RefreshFailure } from './appState';
import { getCurrentMinuteMs, updateState, type Store } from './createStore';
import { syncNotification } from './notificationSync';
import { saveRecord } from './persistence';

type FetchResult = { forecast: Forecast; failure: null } | { forecast: null; failure: RefreshFailure };

function classifyFailures(failures: ForecastFailure[]): RefreshFailure {
  if (failures.length === 0) return 'unconfigured';
  return failures.every(({ kind }) => kind === 'network' || kind === 'timeout') ? 'offline' : 'error';
}

async function fetchFromProviders(services: Services, place: Place, cached: Forecast | null): Promise<FetchResult> {
  const failures: ForecastFailure[] = [];
  for (const provider of services.forecastProviders) {
    const result = await provider.fetchForecast(place, cached);
    if (!result.ok) failures.push(result.failure);
    else if (!hasHourAt(result.forecast, services.clock.getNow().getTime()))
      failures.push({ kind: 'invalid_response' });
    else return { forecast: result.forecast, failure: null };
  }
  return { forecast: null, failure: classifyFailures(failures) };
}

async function applyResult(store: Store, { forecast, failure }: FetchResult): Promise<void> {
  updateState(store, { nowMs: getCurrentMinuteMs(store.services.clock), isRefreshing: false, refreshFailure: failure });
  if (forecast) await saveRecord(store, 'forecastCache', { forecast, expired: null });
  await syncNotification(store);
}

/** Fetches the active place's forecast. Concurrent calls share one request. Never rejects. */
export function refreshForecast(store: Store): Promise<void> {
  const { services, state, tasks } = store;
  const place = getActivePlace(state);
  if (!place) return Promise.resolve();
  if (tasks.refresh?.placeId === place.id) return tasks.refresh.promise;

  updateState(store, { isRefreshing: true });
  const promise = fetchFromProviders(services, place, state.advice?.forecast ?? null).then(async (result) => {
    if (tasks.refresh?.promise !== promise) return;
    tasks.refresh = null;
    await applyResult(store, result);
  });
  tasks.refresh = { placeId: place.id, promise };
  return promise;
}

/** Drops the pending response and the last failure, which belong to the previous place. */
export function cancelRefresh(store: Store): void {
  store.tasks.refresh = null;
  updateState(store, { isRefreshing: false, refreshFailure: null });
}

export async function refreshForecastIfDue(store: Store): Promise<void> {
  const { advice, nowMs, refreshFailure } = store.state;
  if (!advice || refreshFailure || isRefreshDue(advice.forecast, nowMs)) await refreshForecast(store);
}

export async function deleteExpiredForecast(store: Store): Promise<void> {
  const { forecast } = store.state.forecastCache;
  if (!forecast || !isExpired(forecast, store.state.nowMs)) return;
  const { placeId, fetchedAt } = forecast;
  await saveRecord(store, 'forecastCache', { forecast: null, expired: { placeId, fetchedAt } });
}
