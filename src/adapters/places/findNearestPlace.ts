import { getDistanceKm } from '../../domain/place';
import type { Coordinates, Place } from '../../domain/place';
import { countBandEntries, getBandIndex, readBandEntry, readCoordinates } from './dataFormat';
import type { BandEntry, Shards } from './dataFormat';
import { readPlace } from './gazetteerData';
import type { GazetteerData } from './gazetteerData';

const MAX_DISTANCE_KM = 40;
const KM_PER_LATITUDE_DEGREE = 111;
const MAX_LATITUDE_DIFFERENCE = MAX_DISTANCE_KM / KM_PER_LATITUDE_DEGREE;
/** Added to each distance, so that a small place does not outrank the city around it merely by being at distance 0. */
const POSITION_UNCERTAINTY_KM = 1;

type Entry = BandEntry & { position: Coordinates };
type Candidate = BandEntry & { distanceKm: number };

/** Returns the west-to-east ranges that cover the search distance: two across the antimeridian, otherwise one. */
function getLongitudeRanges({ lat, lon }: Coordinates): [west: number, east: number][] {
  const highestLatitude = Math.min(90, Math.abs(lat) + MAX_LATITUDE_DIFFERENCE);
  const maxDifference = Math.min(180, MAX_LATITUDE_DIFFERENCE / Math.cos((highestLatitude * Math.PI) / 180));
  return [lon - 360, lon, lon + 360]
    .filter((center) => Math.abs(center) - maxDifference <= 180)
    .map((center) => [center - maxDifference, center + maxDifference]);
}

function readEntry(names: Shards, band: string, entryIndex: number): Entry {
  const { address, radiusKm } = readBandEntry(band, entryIndex);
  return { address, radiusKm, position: readCoordinates(names[address.initial] ?? '', address.offset) };
}

/** Returns the index of the first entry at or east of `lon`, by binary search. */
function findEntryIndex(names: Shards, band: string, lon: number): number {
  let lowIndex = 0;
  let highIndex = countBandEntries(band);
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (readEntry(names, band, middleIndex).position.lon < lon) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function findCandidates({ names, latitudeBands }: GazetteerData, origin: Coordinates): Candidate[] {
  const firstBandIndex = Math.max(0, getBandIndex(origin.lat - MAX_LATITUDE_DIFFERENCE));
  const lastBandIndex = getBandIndex(origin.lat + MAX_LATITUDE_DIFFERENCE);
  const candidates: Candidate[] = [];
  for (const band of latitudeBands.slice(firstBandIndex, lastBandIndex + 1)) {
    for (const [west, east] of getLongitudeRanges(origin)) {
      const endIndex = findEntryIndex(names, band, east);
      for (let entryIndex = findEntryIndex(names, band, west); entryIndex < endIndex; entryIndex++) {
        const { address, radiusKm, position } = readEntry(names, band, entryIndex);
        candidates.push({ address, radiusKm, distanceKm: getDistanceKm(origin, position) });
      }
    }
  }
  return candidates.filter(({ distanceKm }) => distanceKm <= MAX_DISTANCE_KM);
}

function findMinimum(candidates: Candidate[], getScore: (candidate: Candidate) => number): Candidate | undefined {
  const scores = candidates.map(getScore);
  return candidates[scores.indexOf(Math.min(...scores))];
}

/** Prefers the place that contains `origin` most centrally. Outside every place, returns the one with the nearest edge. */
export function findNearestPlace(data: GazetteerData, origin: Coordinates): Place | null {
  const candidates = findCandidates(data, origin);
  const containing = candidates.filter(({ distanceKm, radiusKm }) => distanceKm <= radiusKm);
  const nearest =
    findMinimum(containing, ({ distanceKm, radiusKm }) => (distanceKm + POSITION_UNCERTAINTY_KM) / radiusKm) ??
    findMinimum(candidates, ({ distanceKm, radiusKm }) => distanceKm - radiusKm);
  return nearest ? readPlace(data, nearest.address) : null;
}
