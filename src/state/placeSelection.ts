import { getDistanceKm, roundCoordinates, type Coordinates, type Place } from '../domain/place';
import { getActivePlace, type LocationStatus } from './appState';
import { updateState, type Store } from './createStore';
import { cancelRefresh, refreshForecast, refreshForecastIfDue } from './forecastRefresh';
import { syncNotification } from './notificationSync';
import { saveRecord } from './persistence';
import type { Records } from './records';
import { rejectAfterTimeout } from './timeout';

export const LOCATION_TIMEOUT_MS = 15_000;

/** An approximate position varies by up to about this distance while the phone stays where it is. */
const SAME_PLACE_RADIUS_KM = 3;

function savePlaces(store: Store, changes: Partial<Records['places']>): void {
  const previousId = getActivePlace(store.state)?.id;
  void saveRecord(store, 'places', changes);
  if (getActivePlace(store.state)?.id !== previousId) {
    cancelRefresh(store);
    void refreshForecastIfDue(store);
  }
  void syncNotification(store);
}

export function selectPlace(store: Store, place: Place): void {
  store.tasks.locationRequestId += 1;
  updateState(store, { locationStatus: 'idle' });
  savePlaces(store, { saved: place, device: null });
  void saveRecord(store, 'settings', { useDeviceLocation: false });
}

/** Until this completes, or when no settlement is near, the place has no label and uses the phone's zone. */
async function labelDevicePlace(store: Store, place: Place): Promise<void> {
  const nearest = await store.services.placeSearch.findNearest(place).catch(() => null);
  if (!nearest || store.state.places.device?.id !== place.id) return;
  savePlaces(store, { device: { ...place, label: nearest.label, regionLabel: nearest.regionLabel, tz: nearest.tz } });
}

/** When the new position's forecast cannot be fetched, the advice for `previousPlace` is better than none. */
async function revertMoveOnFailure(store: Store, place: Place, previousPlace: Place): Promise<void> {
  await refreshForecast(store);
  const { places, forecastCache, refreshFailure } = store.state;
  if (!refreshFailure || places.device?.id !== place.id || forecastCache.forecast?.placeId !== previousPlace.id) return;
  void saveRecord(store, 'places', { device: previousPlace });
  void syncNotification(store);
}

function applyCoordinates(store: Store, coordinates: Coordinates): void {
  const { lat, lon } = roundCoordinates(coordinates);
  const previousPlace = store.state.places.device;
  let place = previousPlace;
  if (!place || getDistanceKm(place, coordinates) > SAME_PLACE_RADIUS_KM) {
    place = { id: `device:${lat},${lon}`, label: '', lat, lon, tz: store.state.locale.timeZone };
    savePlaces(store, { device: place });
    if (previousPlace) void revertMoveOnFailure(store, place, previousPlace);
  }
  if (!store.state.settings.useDeviceLocation) void saveRecord(store, 'settings', { useDeviceLocation: true });
  if (!place.label) void labelDevicePlace(store, place);
}

async function getPosition(
  store: Store,
  permission: Promise<boolean>,
): Promise<Coordinates | 'denied' | 'unavailable'> {
  try {
    if (!(await permission)) return 'denied';
    return await rejectAfterTimeout(store.services.location.getCoordinates(), LOCATION_TIMEOUT_MS);
  } catch {
    return 'unavailable';
  }
}

export type LocationOutcome = 'located' | 'superseded' | Extract<LocationStatus, 'denied' | 'unavailable'>;

async function locateDevice(store: Store, permission: Promise<boolean>): Promise<LocationOutcome> {
  const requestId = ++store.tasks.locationRequestId;
  const position = await getPosition(store, permission);
  if (requestId !== store.tasks.locationRequestId) return 'superseded';

  if (position === 'denied' && store.state.places.device) savePlaces(store, { device: null });
  if (typeof position === 'string') {
    updateState(store, { locationStatus: position });
    return position;
  }
  applyCoordinates(store, position);
  updateState(store, { locationStatus: 'idle' });
  return 'located';
}

/** Asks for permission if necessary. The selected place is unchanged unless a position is found. */
export function selectDeviceLocation(store: Store): Promise<LocationOutcome> {
  updateState(store, { locationStatus: 'locating' });
  return locateDevice(store, store.services.location.requestPermission());
}

async function clearDenialIfPermitted(store: Store): Promise<void> {
  const isPermitted = await store.services.location.hasPermission().catch(() => false);
  if (isPermitted && store.state.locationStatus === 'denied') updateState(store, { locationStatus: 'idle' });
}

/** Follows the phone's position while the device location is selected. Shows no prompt. */
export async function updateDeviceLocation(store: Store): Promise<void> {
  const { settings, places, locationStatus } = store.state;
  if (locationStatus === 'locating') return;
  const isSelected = settings.useDeviceLocation || places.device !== null;
  if (isSelected) await locateDevice(store, store.services.location.hasPermission());
  else if (locationStatus === 'denied') await clearDenialIfPermitted(store);
}
