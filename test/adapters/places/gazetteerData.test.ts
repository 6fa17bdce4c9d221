import { decodeArea } from '../../../src/adapters/places/dataFormat';
import { createGazetteerSearch } from '../../../src/adapters/places/gazetteer';
import { bundledData } from '../../../src/adapters/places/gazetteerData';
import type { GazetteerData } from '../../../src/adapters/places/gazetteerData';
import { isKnownTimeZone } from '../../../src/domain/localTime';

const LOAD_ERROR = new Error('names.json cannot be read');

function createDataThatFailsOnce() {
  const loadNames = jest
    .fn(() => bundledData.names)
    .mockImplementationOnce(() => {
      throw LOAD_ERROR;
    });
  const data: GazetteerData = Object.create(bundledData, { names: { get: loadNames } });
  return { data, loadNames };
}

describe('loading', () => {
  test('creating the search loads no names', () => {
    const { data, loadNames } = createDataThatFailsOnce();

    createGazetteerSearch(data);

    expect(loadNames).not.toHaveBeenCalled();
  });

  test('search rejects when the data fails to load', async () => {
    const gazetteer = createGazetteerSearch(createDataThatFailsOnce().data);

    await expect(gazetteer.search('Oslo')).rejects.toBe(LOAD_ERROR);
  });

  test('findNearest rejects when the data fails to load', async () => {
    const gazetteer = createGazetteerSearch(createDataThatFailsOnce().data);

    await expect(gazetteer.findNearest({ lat: 59.91, lon: 10.75 })).rejects.toBe(LOAD_ERROR);
  });

  test('a search after a failed load succeeds', async () => {
    const gazetteer = createGazetteerSearch(createDataThatFailsOnce().data);
    await Promise.allSettled([gazetteer.search('Oslo')]);

    const [place] = await gazetteer.search('Oslo');

    expect(place?.label).toBe('Oslo');
  });
});

describe('bundled data', () => {
  test('every time zone is in the zone data', () => {
    const timeZones = bundledData.areas.map((area) => decodeArea(area).tz);

    expect(timeZones.filter((timeZone) => !isKnownTimeZone(timeZone))).toEqual([]);
  });

  test('every area has a country', () => {
    const countryCodes = bundledData.areas.map((area) => decodeArea(area).countryCode);

    expect(countryCodes.filter((countryCode) => !bundledData.countries[countryCode])).toEqual([]);
  });

  test('every Latin shard is ASCII, which Hermes stores at one byte per character', () => {
    const nonAsciiShards = Object.entries(bundledData.names).filter(([, shard]) => /[^\t\n -~]/.test(shard));

    expect(nonAsciiShards.map(([initial]) => initial)).toEqual([]);
  });
});
