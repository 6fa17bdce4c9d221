export type Coordinates = { lat: number; lon: number };

export type Place = Coordinates & {
  id: string;
  /** The settlement's name, such as "Portland". Empty for a device location that has no nearby settlement. */
  label: string;
  /** The region and country, such as "Oregon, United States". */
  regionLabel?: string;
  /** IANA time zone. */
  tz: string;
};

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Rounds to two decimals (about 1 km), the highest precision that the app stores or sends for a device location. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeScale * longitudeTerm)));
}
