import { getDistanceKm } from '../../src/domain/place';
import type { PlaceSearch } from '../../src/services/placeSearch';
import { HYDERABAD, MADRID, PHOENIX, PORTLAND, PORTLAND_MAINE, TROMSO } from '../fixtures/places';

const PLACES = [PORTLAND, PORTLAND_MAINE, PHOENIX, MADRID, TROMSO, HYDERABAD];
const NEAREST_RADIUS_KM = 50;

export type FakePlaceSearch = PlaceSearch & { isAvailable: boolean; callCount: number };

/** Searches a few fixed places by prefix. */
export function createFakePlaceSearch(): FakePlaceSearch {
  function loadPlaces() {
    placeSearch.callCount += 1;
    if (!placeSearch.isAvailable) throw new Error('The place data failed to load');
    return PLACES;
  }
  const placeSearch: FakePlaceSearch = {
    isAvailable: true,
    callCount: 0,
    search: async (text) => loadPlaces().filter(({ label }) => label.toLowerCase().startsWith(text.toLowerCase())),
    findNearest: async (coordinates) =>
      loadPlaces().find((place) => getDistanceKm(place, coordinates) < NEAREST_RADIUS_KM) ?? null,
  };
  return placeSearch;
}
