import type { Place } from '../../domain/place';
import { createAreaFilter, matchesDistrict } from './areaFilter';
import type { MatchMode } from './areaFilter';
import { KEY_END, readAreaIndex, readRecord, resolveRowValue, ROW_START } from './dataFormat';
import type { RecordAddress } from './dataFormat';
import { getShard, readPlace } from './gazetteerData';
import type { GazetteerData } from './gazetteerData';
import { parseQuery } from './parseQuery';
import type { Interpretation } from './parseQuery';

const MAX_TEXT_LENGTH = 120;
const MAX_RESULT_COUNT = 20;
/** Before a region, a shorter name is matched only exactly: as a prefix it selects thousands of unrelated rows. */
const MIN_QUALIFIED_PREFIX_LENGTH = 4;

type Lookup = Interpretation & { nameMode: MatchMode; areaMode: MatchMode };

/** Returns the lookups for `interpretations` in the order in which their results rank. */
function planLookups(interpretations: Interpretation[]): Lookup[] {
  const unqualified = interpretations.filter(({ areaWords }) => areaWords.length === 0);
  const qualified = interpretations.filter(({ areaWords }) => areaWords.length > 0);
  const qualifiedPrefixes = qualified.filter(({ nameKey }) => nameKey.length >= MIN_QUALIFIED_PREFIX_LENGTH);
  const toLookups = (group: Interpretation[], nameMode: MatchMode, areaMode: MatchMode): Lookup[] =>
    group.map((interpretation) => ({ ...interpretation, nameMode, areaMode }));

  return [
    ...toLookups(interpretations, 'exact', 'exact'),
    ...toLookups(unqualified, 'prefix', 'exact'),
    ...toLookups(qualified, 'exact', 'prefix'),
    ...toLookups(qualifiedPrefixes, 'prefix', 'exact'),
  ];
}

/** Returns lookups that drop trailing words one at a time, for an area name that the data lacks. */
function planFallbackLookups(interpretations: Interpretation[]): Lookup[] {
  return interpretations.flatMap(({ nameKey, areaWords }) =>
    areaWords.map((_, index): Lookup => {
      const leadingWords = areaWords.slice(0, areaWords.length - 1 - index);
      return { nameKey, areaWords: leadingWords, nameMode: 'exact', areaMode: 'prefix' };
    }),
  );
}

function hasKeyWithPrefix(data: GazetteerData, prefix: string): boolean {
  return getShard(data, prefix.charAt(0)).includes(ROW_START + prefix);
}

/** A district distinguishes places of one name, so it qualifies an exact name only. */
function createRecordFilter(data: GazetteerData, { nameMode, areaWords, areaMode }: Lookup) {
  const isInArea = createAreaFilter(data, areaWords, areaMode);
  const acceptsDistrict = nameMode === 'exact' && areaMode === 'prefix';
  return ({ initial, offset }: RecordAddress): boolean => {
    const shard = getShard(data, initial);
    return (
      isInArea(readAreaIndex(shard, offset)) ||
      (acceptsDistrict && matchesDistrict(readRecord(shard, offset).district, areaWords))
    );
  };
}

/** Yields in rank order, because that is the order of a shard's rows. */
function* findAddresses(data: GazetteerData, lookup: Lookup): Generator<RecordAddress> {
  const initial = lookup.nameKey.charAt(0);
  const shard = getShard(data, initial);
  const rowPrefix = ROW_START + lookup.nameKey + (lookup.nameMode === 'exact' ? KEY_END : '');
  const isInTypedArea = createRecordFilter(data, lookup);
  for (let offset = shard.indexOf(rowPrefix); offset !== -1; offset = shard.indexOf(rowPrefix, offset + 1)) {
    const address = resolveRowValue(shard, initial, shard.indexOf(KEY_END, offset) + 1);
    if (isInTypedArea(address)) yield address;
  }
}

function collectPlaces(data: GazetteerData, lookups: Lookup[]): Place[] {
  const placesById = new Map<string, Place>();
  // A partly typed alias that does not resemble the displayed name, as "portl" for Kenitra ("Port Lyautey"), goes last.
  const demotedIds = new Set<string>();
  for (const lookup of lookups) {
    for (const address of findAddresses(data, lookup)) {
      if (placesById.size === MAX_RESULT_COUNT) break;
      const place = readPlace(data, address);
      if (placesById.has(place.id)) continue;
      placesById.set(place.id, place);
      if (lookup.nameMode === 'prefix' && address.initial !== lookup.nameKey.charAt(0)) demotedIds.add(place.id);
    }
    if (placesById.size === MAX_RESULT_COUNT) break;
  }
  const places = [...placesById.values()];
  return [...places.filter(({ id }) => !demotedIds.has(id)), ...places.filter(({ id }) => demotedIds.has(id))];
}

export function searchPlaces(data: GazetteerData, text: string): Place[] {
  if (text.length > MAX_TEXT_LENGTH) return [];

  const interpretations = parseQuery(text).filter(({ nameKey }) => hasKeyWithPrefix(data, nameKey));
  const places = collectPlaces(data, planLookups(interpretations));
  return places.length > 0 ? places : collectPlaces(data, planFallbackLookups(interpretations));
}
