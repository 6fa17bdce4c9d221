import { isAsciiText } from '../../src/adapters/places/dataFormat';
import { getSearchKeys, splitIntoWords } from '../../src/adapters/places/searchKey';
import type { Settlement } from './readSettlements';

const MIN_ALIAS_POPULATION = 100_000;
const MIN_SEAT_ALIAS_POPULATION = 50_000;
const ALIASED_SEAT_FEATURE_CODES = ['PPLC', 'PPLA'];
const DIGRAPH_COUNTRY_CODES = ['AT', 'CH', 'DE', 'DK', 'LI', 'NO'];
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Returns the distinct keys of `names`. Mixed-script keys are omitted: one would double the size of an ASCII shard. */
export function getKeysOfNames(names: string[]): string[] {
  const keys = names.flatMap((name) => getSearchKeys(splitIntoWords(name)));
  return [...new Set(keys)].filter((key) => isAsciiText(key) || !/^\d|[a-z]/.test(key));
}

/** Returns the keys of the spellings of the primary name, starting with the name as it is displayed. */
export function getPrimaryKeys({ name, countryCode }: Settlement): string[] {
  const digraphSpelling = DIGRAPH_COUNTRY_CODES.includes(countryCode)
    ? name.toLowerCase().replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter)
    : name;
  const bilingualParts = name.split('/');
  return getKeysOfNames([name, digraphSpelling, ...bilingualParts, name.replace(/^The /, '')]);
}

/** GeoNames mixes airport codes and lowercase machine transliterations ("mwnykh") with the names that people use. */
function isUsableAlias(alias: string, name: string): boolean {
  if (!/^[A-Z]{2,3}$/.test(alias)) return !/^[a-z]/.test(alias);
  const initials = splitIntoWords(name).map((word) => word.charAt(0));
  return initials.join('').startsWith(alias.toLowerCase());
}

export function getAliasKeys({ name, aliases, population, featureCode }: Settlement): string[] {
  const isSeat = ALIASED_SEAT_FEATURE_CODES.includes(featureCode);
  if (population < (isSeat ? MIN_SEAT_ALIAS_POPULATION : MIN_ALIAS_POPULATION)) return [];
  return getKeysOfNames(aliases.filter((alias) => isUsableAlias(alias, name)));
}
