import { encodeArea, isAsciiText } from '../../src/adapters/places/dataFormat';
import type { Country } from '../../src/adapters/places/dataFormat';
import { COUNTRY_ALIASES, POSTAL_REGION_CODE_COUNTRIES, REGION_ABBREVIATIONS } from './areaAliases';
import { getKeysOfNames } from './nameKeys';
import type { Settlement } from './readSettlements';

/** Words that people omit from a region's name: "State of Berlin", "Kyoto Prefecture". */
const GENERIC_REGION_WORDS = /\b(State|Province|Region|County|Prefecture|Department|Governorate|Oblast)( of)?\b/g;

function getCountryName(countryCode: string, locale: string, style: 'long' | 'short'): string {
  return new Intl.DisplayNames(locale, { type: 'region', style }).of(countryCode) ?? countryCode;
}

function buildCountry(countryCode: string): Country {
  const longName = getCountryName(countryCode, 'en', 'long');
  // The long form of Hong Kong and Macao ends in "SAR China"; the short form of other names can be "UK" or "US".
  const name = longName.includes(' SAR ') ? getCountryName(countryCode, 'en', 'short') : longName;
  const mainLanguage = new Intl.Locale('und', { region: countryCode }).maximize().language;
  const localName = new Intl.DisplayNames([mainLanguage, 'en'], { type: 'region' }).of(countryCode) ?? name;
  const aliases = COUNTRY_ALIASES[countryCode] ?? [];
  return { name, keys: getKeysOfNames([name, name.replace('&', 'and'), countryCode, localName, ...aliases]) };
}

export function buildCountries(settlements: Settlement[]): Record<string, Country> {
  const countryCodes = [...new Set(settlements.map(({ countryCode }) => countryCode))].sort();
  return Object.fromEntries(countryCodes.map((countryCode) => [countryCode, buildCountry(countryCode)]));
}

/** Returns the entry of areas.json that `settlement` belongs to. */
export function buildArea({ region, regionCode, countryCode, tz }: Settlement): string {
  const abbreviation = POSTAL_REGION_CODE_COUNTRIES.includes(countryCode)
    ? regionCode
    : (REGION_ABBREVIATIONS[countryCode]?.[regionCode] ?? '');
  const keys = getKeysOfNames([region, region.replace(GENERIC_REGION_WORDS, ''), abbreviation]).filter(isAsciiText);
  return encodeArea({ region, keys, countryCode, tz });
}
