import type { Place } from '../../domain/place';
import { decodeArea, isAsciiText, readRecord } from './dataFormat';
import type { Area, Country, RecordAddress, Shards } from './dataFormat';

/** The generated files. The type of each property is the content of the file with that name. */
export type GazetteerData = {
  readonly names: Shards;
  readonly nonLatinNames: Shards;
  readonly areas: string[];
  readonly countries: Record<string, Country>;
  readonly latitudeBands: string[];
};

/** Each file is evaluated on first access. `import()` is unsuitable: Metro may serve it as a chunk over the network. */
export const bundledData: GazetteerData = {
  get names() {
    return require('./data/names.json');
  },
  get nonLatinNames() {
    return require('./data/nonLatinNames.json');
  },
  get areas() {
    return require('./data/areas.json');
  },
  get countries() {
    return require('./data/countries.json');
  },
  get latitudeBands() {
    return require('./data/latitudeBands.json');
  },
};

/** Returns the rows whose keys start with the character `initial`. */
export function getShard(data: GazetteerData, initial: string): string {
  return (isAsciiText(initial) ? data.names : data.nonLatinNames)[initial] ?? '';
}

export function getArea(data: GazetteerData, areaIndex: number): Area & { country: Country } {
  const area = decodeArea(data.areas[areaIndex] ?? '');
  const country = data.countries[area.countryCode];
  if (!country) throw new RangeError(`areaIndex ${areaIndex} has no country in the gazetteer data`);
  return { ...area, country };
}

export function readPlace(data: GazetteerData, { initial, offset }: RecordAddress): Place {
  const { name, district, lat, lon, areaIndex } = readRecord(getShard(data, initial), offset);
  const { region, country, tz } = getArea(data, areaIndex);
  const regionLabel = [...new Set([district, region, country.name])].filter((part) => part !== '').join(', ');
  return { id: `${name}@${lat},${lon}`, label: name, regionLabel, lat, lon, tz };
}
