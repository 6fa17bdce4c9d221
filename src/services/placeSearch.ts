import type { Coordinates, Place } from '../domain/place';

/** Both methods reject when the place data cannot be loaded. */
export interface PlaceSearch {
  /** Returns the best matches first. */
  search(text: string): Promise<Place[]>;
  /** Returns null when no place is near enough to name `coordinates`. */
  findNearest(coordinates: Coordinates): Promise<Place | null>;
}
