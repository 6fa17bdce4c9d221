import type { PlaceSearch } from '../../services/placeSearch';
import { findNearestPlace } from './findNearestPlace';
import { bundledData } from './gazetteerData';
import type { GazetteerData } from './gazetteerData';
import { searchPlaces } from './searchPlaces';

/** The methods are `async` so that an error thrown while `data` loads becomes a rejection. No failure is cached. */
export function createGazetteerSearch(data: GazetteerData = bundledData): PlaceSearch {
  return {
    search: async (text) => searchPlaces(data, text),
    findNearest: async (coordinates) => findNearestPlace(data, coordinates),
  };
}
