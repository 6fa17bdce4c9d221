import { getArea } from './gazetteerData';
import type { GazetteerData } from './gazetteerData';
import { getSearchKeys, splitIntoWords } from './searchKey';

export type MatchMode = 'exact' | 'prefix';

function hasMatchingKey(keys: string[], typedKeys: string[], mode: MatchMode): boolean {
  return typedKeys.some((typedKey) =>
    mode === 'exact' ? keys.includes(typedKey) : keys.some((key) => key.startsWith(typedKey)),
  );
}

/** Returns a predicate on area indexes: whether `words` name the region, the country, or the region and then the country. */
export function createAreaFilter(
  data: GazetteerData,
  words: string[],
  mode: MatchMode,
): (areaIndex: number) => boolean {
  if (words.length === 0) return () => true;

  const wholeKeys = getSearchKeys(words);
  const splits = words.slice(1).map((_, index) => ({
    regionKeys: getSearchKeys(words.slice(0, index + 1)),
    countryKeys: getSearchKeys(words.slice(index + 1)),
  }));

  function matchesArea(areaIndex: number): boolean {
    const { keys, country } = getArea(data, areaIndex);
    return (
      hasMatchingKey(keys, wholeKeys, mode) ||
      hasMatchingKey(country.keys, wholeKeys, mode) ||
      splits.some(
        ({ regionKeys, countryKeys }) =>
          hasMatchingKey(keys, regionKeys, 'exact') && hasMatchingKey(country.keys, countryKeys, mode),
      )
    );
  }

  const resultsByAreaIndex: Record<number, boolean> = {};
  return (areaIndex) => (resultsByAreaIndex[areaIndex] ??= matchesArea(areaIndex));
}

/** Returns whether `words` are the start of the name of `district`, as "lake" is of "Lake County". */
export function matchesDistrict(district: string, words: string[]): boolean {
  return district !== '' && hasMatchingKey(getSearchKeys(splitIntoWords(district)), getSearchKeys(words), 'prefix');
}
