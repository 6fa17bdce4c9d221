import { getSearchKeys, splitIntoWords } from '../../src/adapters/places/searchKey';
import { getDistanceKm } from '../../src/domain/place';
import type { Settlement } from './readSettlements';

/** Homonyms closer than this are duplicate entries for one settlement. */
const MIN_HOMONYM_DISTANCE_KM = 5;
/** A city of this size is recognizable without its district. */
const MIN_CITY_POPULATION = 100_000;

function getHomonymKey({ countryCode, region, name }: Settlement): string {
  return [countryCode, region, getSearchKeys(splitIntoWords(name)).at(-1)].join('|');
}

function isIndistinguishable(first: Settlement, second: Settlement): boolean {
  return first.district === second.district || getDistanceKm(first, second) < MIN_HOMONYM_DISTANCE_KM;
}

/**
 * Drops each settlement that a user could not tell from an earlier one, and clears `district` wherever the name and
 * region suffice. `settlements` is sorted largest first, and the result keeps that order.
 */
export function resolveHomonyms(settlements: Settlement[]): Settlement[] {
  const homonymsByKey = new Map<string, Settlement[]>();
  const distinctSettlements: { settlement: Settlement; homonyms: Settlement[] }[] = [];
  for (const settlement of settlements) {
    const key = getHomonymKey(settlement);
    const homonyms = homonymsByKey.get(key) ?? [];
    if (homonyms.some((homonym) => isIndistinguishable(homonym, settlement))) continue;
    homonyms.push(settlement);
    homonymsByKey.set(key, homonyms);
    distinctSettlements.push({ settlement, homonyms });
  }

  return distinctSettlements.flatMap(({ settlement, homonyms }) => {
    const isLargest = settlement === homonyms[0];
    if (isLargest && (homonyms.length === 1 || settlement.population >= MIN_CITY_POPULATION)) {
      return { ...settlement, district: '' };
    }
    const hasDistinctDistrict = settlement.district !== '' && settlement.district !== settlement.region;
    return isLargest || hasDistinctDistrict ? settlement : [];
  });
}
