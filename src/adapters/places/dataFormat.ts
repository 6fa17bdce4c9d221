// The encoding shared by the build script and the search. docs/place-search.md describes the files.
import type { Coordinates } from '../../domain/place';

/** Rows of "\n<key>\t<value>" in rank order, grouped by the first character of the key. */
export type Shards = Record<string, string>;

/** The position of a row's value in the name shards. */
export type RecordAddress = { initial: string; offset: number };

export type PlaceRecord = Coordinates & {
  name: string;
  /** Empty unless the region has several places with this name. */
  district: string;
  areaIndex: number;
};

/** `radiusKm` is the extent of the built-up area, estimated from the population. */
export type BandEntry = { address: RecordAddress; radiusKm: number };

/** A region in one time zone. `keys` holds the search keys of the region. */
export type Area = { region: string; keys: string[]; countryCode: string; tz: string };

export type Country = { name: string; keys: string[] };

export const ROW_START = '\n';
export const KEY_END = '\t';
const FIELD_SEPARATOR = '|';
const REFERENCE_MARKER = '>';
const RADIX = 36;
const NUMBER_WIDTH = 3;
const OFFSET_WIDTH = 4;
const STEPS_PER_DEGREE = 100;
const BANDS_PER_DEGREE = 10;
const ADDRESS_WIDTH = 1 + OFFSET_WIDTH;
const RADIUS_STEPS_PER_SQRT_KM = 5;
const BAND_ENTRY_WIDTH = ADDRESS_WIDTH + 1;

function encodeInteger(value: number, width: number): string {
  const digits = Math.round(value).toString(RADIX);
  if (value < 0 || digits.length > width) throw new RangeError(`value ${value} does not fit in ${width} digits`);
  return digits.padStart(width, '0');
}

function decodeInteger(text: string, offset: number, width: number): number {
  return parseInt(text.slice(offset, offset + width), RADIX);
}

function encodeDegrees(degrees: number): string {
  return encodeInteger((degrees + 180) * STEPS_PER_DEGREE, NUMBER_WIDTH);
}

function decodeDegrees(text: string, offset: number): number {
  return (decodeInteger(text, offset, NUMBER_WIDTH) - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** One non-ASCII character would make Hermes and V8 store a whole shard at two bytes per character. */
function escapeText(text: string): string {
  return text.replace(/[^ -~]|[%|]/g, (character) => `%${encodeInteger(character.charCodeAt(0), NUMBER_WIDTH)}`);
}

function unescapeText(text: string): string {
  return text.replace(/%.../g, (escape) => String.fromCharCode(decodeInteger(escape, 1, NUMBER_WIDTH)));
}

function capitalizeKey(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1);
}

/** Omits a name that equals the capitalized `key`, as about half of all names do. */
export function encodeRecord({ lat, lon, areaIndex, name, district }: PlaceRecord, key: string): string {
  const numberFields = encodeDegrees(lat) + encodeDegrees(lon) + encodeInteger(areaIndex, NUMBER_WIDTH);
  const nameField = name === capitalizeKey(key) ? '' : escapeText(name);
  return numberFields + nameField + (district === '' ? '' : FIELD_SEPARATOR + escapeText(district));
}

export function readCoordinates(shard: string, offset: number): Coordinates {
  return { lat: decodeDegrees(shard, offset), lon: decodeDegrees(shard, offset + NUMBER_WIDTH) };
}

export function readAreaIndex(shard: string, offset: number): number {
  return decodeInteger(shard, offset + 2 * NUMBER_WIDTH, NUMBER_WIDTH);
}

export function readRecord(shard: string, offset: number): PlaceRecord {
  const key = shard.slice(shard.lastIndexOf(ROW_START, offset) + 1, offset - 1);
  const textFields = shard.slice(offset + 3 * NUMBER_WIDTH, shard.indexOf(ROW_START, offset));
  const [name = '', district = ''] = textFields.split(FIELD_SEPARATOR).map(unescapeText);
  return {
    name: name === '' ? capitalizeKey(key) : name,
    district,
    ...readCoordinates(shard, offset),
    areaIndex: readAreaIndex(shard, offset),
  };
}

function encodeAddress({ initial, offset }: RecordAddress): string {
  return initial + encodeInteger(offset, OFFSET_WIDTH);
}

function readAddress(text: string, offset: number): RecordAddress {
  return { initial: text.charAt(offset), offset: decodeInteger(text, offset + 1, OFFSET_WIDTH) };
}

/** Returns the value of a row that gives a further key to the record at `address`. */
export function encodeReference(address: RecordAddress): string {
  return REFERENCE_MARKER + encodeAddress(address);
}

/** Returns the address of the record that the row value at `offset` holds or refers to. */
export function resolveRowValue(shard: string, initial: string, offset: number): RecordAddress {
  return shard[offset] === REFERENCE_MARKER ? readAddress(shard, offset + 1) : { initial, offset };
}

export function isAsciiText(text: string): boolean {
  return /^[ -~]*$/.test(text);
}

export function getBandIndex(lat: number): number {
  return Math.floor((lat + 90) * BANDS_PER_DEGREE);
}

/** The radius is stored as its square root, so that one digit distinguishes villages and still reaches 49 km. */
export function encodeBandEntry({ address, radiusKm }: BandEntry): string {
  return encodeAddress(address) + encodeInteger(Math.sqrt(radiusKm) * RADIUS_STEPS_PER_SQRT_KM, 1);
}

export function countBandEntries(band: string): number {
  return band.length / BAND_ENTRY_WIDTH;
}

export function readBandEntry(band: string, entryIndex: number): BandEntry {
  const offset = entryIndex * BAND_ENTRY_WIDTH;
  const radiusSteps = decodeInteger(band, offset + ADDRESS_WIDTH, 1);
  return { address: readAddress(band, offset), radiusKm: (radiusSteps / RADIUS_STEPS_PER_SQRT_KM) ** 2 };
}

export function encodeArea({ region, keys, countryCode, tz }: Area): string {
  return [escapeText(region), countryCode, tz, ...keys].join(FIELD_SEPARATOR);
}

export function decodeArea(text: string): Area {
  const [region = '', countryCode = '', tz = '', ...keys] = text.split(FIELD_SEPARATOR);
  return { region: unescapeText(region), countryCode, tz, keys };
}
