import { encodeBandEntry, getBandIndex } from '../../src/adapters/places/dataFormat';
import type { RecordAddress } from '../../src/adapters/places/dataFormat';
import type { Settlement } from './readSettlements';

/** Sections of a city, and historical, abandoned or destroyed places. They are searchable but never label a position. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];
const URBAN_POPULATION_PER_KM2 = 4000;

function estimateRadiusKm(population: number): number {
  return Math.sqrt(population / URBAN_POPULATION_PER_KM2 / Math.PI);
}

export function buildLatitudeBands(addresses: Map<Settlement, RecordAddress>): string[] {
  const bands = Array.from({ length: getBandIndex(90) + 1 }, () => '');
  const entriesFromWestToEast = [...addresses].sort(([first], [second]) => first.lon - second.lon);
  for (const [{ lat, population, featureCode }, address] of entriesFromWestToEast) {
    if (EXCLUDED_FEATURE_CODES.includes(featureCode)) continue;
    bands[getBandIndex(lat)] += encodeBandEntry({ address, radiusKm: estimateRadiusKm(population) });
  }
  return bands;
}
