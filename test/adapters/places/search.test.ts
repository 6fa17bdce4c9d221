import { createGazetteerSearch } from '../../../src/adapters/places/gazetteer';

const gazetteer = createGazetteerSearch();

async function searchLabels(text: string): Promise<string[]> {
  const places = await gazetteer.search(text);
  return places.map(({ label, regionLabel }) => `${label}, ${regionLabel}`);
}

async function searchFirstName(text: string): Promise<string | undefined> {
  const places = await gazetteer.search(text);
  return places[0]?.label;
}

test('a result has an id, labels, coordinates and a time zone', async () => {
  const [place] = await gazetteer.search('Portland');

  expect(place).toEqual({
    id: 'Portland@45.52,-122.68',
    label: 'Portland',
    regionLabel: 'Oregon, United States',
    lat: 45.52,
    lon: -122.68,
    tz: 'America/Los_Angeles',
  });
});

test('a place has the time zone of its own part of a region', async () => {
  const [place] = await gazetteer.search('El Paso, Texas');

  expect(place?.tz).toBe('America/Denver');
});

describe('spelling', () => {
  test.each([
    ['uppercase', 'İSTANBUL', 'Istanbul'],
    ['repeated spaces', '  san   diego ', 'San Diego'],
    ['a non-breaking space', 'san\u00a0diego', 'San Diego'],
    ['a zero-width space', 'Ber\u200blin', 'Berlin'],
    ['decomposed accents', 'Sa\u0303o Paulo', 'São Paulo'],
    ['full-width letters', 'Ｐａｒｉｓ', 'Paris'],
    ['omitted accents', 'sao paulo', 'São Paulo'],
    ['l for ł', 'lodz', 'Łódź'],
    ['o for ø', 'tromso', 'Tromsø'],
    ['ue for ü', 'tuebingen', 'Tübingen'],
    ['ss for ß', 'giessen', 'Gießen'],
    ['a curly apostrophe', 'O’Fallon', "O'Fallon"],
    ['an omitted apostrophe', 'ofallon', "O'Fallon"],
    ['a space for a hyphen', 'winston salem', 'Winston-Salem'],
    ['an omitted space', 'lasvegas', 'Las Vegas'],
    ['an omitted period', 'st louis', 'St. Louis'],
    ['saint for St.', 'saint louis', 'St. Louis'],
    ['st for Saint', 'st paul', 'Saint Paul'],
    ['st for Sankt', 'st polten', 'Sankt Pölten'],
    ['ft for Fort', 'ft worth', 'Fort Worth'],
    ['mt for Mount', 'mt vernon', 'Mount Vernon'],
    ['an omitted article', 'woodlands texas', 'The Woodlands'],
    ['one half of a bilingual name', 'bienne', 'Biel/Bienne'],
    ['a postal code', '10115 Berlin', 'Berlin'],
  ])('accepts %s', async (_description, text, expectedName) => {
    expect(await searchFirstName(text)).toBe(expectedName);
  });
});

describe('aliases', () => {
  test.each([
    ['München', 'Munich'],
    ['muenchen', 'Munich'],
    ['Firenze', 'Florence'],
    ['東京', 'Tokyo'],
    ['Москва', 'Moscow'],
    ['ΑΘΗΝΑ', 'Athens'],
    ['서울', 'Seoul'],
    ['new york', 'New York City'],
    ['nyc', 'New York City'],
  ])('"%s" finds %s', async (text, expectedName) => {
    expect(await searchFirstName(text)).toBe(expectedName);
  });
});

describe('region and country', () => {
  test.each([
    ['portland maine', 'Portland, Maine, United States'],
    ['Portland, ME', 'Portland, Maine, United States'],
    ['portland, ma', 'Portland, Maine, United States'],
    ['Washington, D.C.', 'Washington, District of Columbia, United States'],
    ['paris france', 'Paris, Île-de-France, France'],
    ['paris tx usa', 'Paris, Texas, United States'],
    ['london uk', 'London, England, United Kingdom'],
    ['london ontario', 'London, Ontario, Canada'],
    ['london on', 'London, Ontario, Canada'],
    ['perth wa', 'Perth, Western Australia, Australia'],
    ['helena mt', 'Helena, Montana, United States'],
    ['córdoba españa', 'Córdoba, Andalusia, Spain'],
    ['san fran, ca', 'San Francisco, California, United States'],
    ['lucerne, lake county', 'Lucerne, Lake County, California, United States'],
  ])('"%s" finds %s', async (text, expectedLabel) => {
    const [firstLabel] = await searchLabels(text);

    expect(firstLabel).toBe(expectedLabel);
  });

  test('a region excludes the places outside it', async () => {
    expect(await searchLabels('Springfield, IL')).toEqual(['Springfield, Illinois, United States']);
  });

  test('an unknown region is ignored', async () => {
    expect(await searchFirstName('München, Bayern')).toBe('Munich');
  });

  test('words after a comma are not part of the name', async () => {
    expect(await searchLabels('bath, u')).not.toContainEqual(expect.stringContaining('Bathurst'));
  });
});

describe('ranking', () => {
  test('an exact name precedes a larger place that starts with it', async () => {
    expect(await searchFirstName('spring')).toBe('Spring');
  });

  test('places of one name are ordered by population', async () => {
    const labels = await searchLabels('paris');

    expect(labels.slice(0, 2)).toEqual(['Paris, Île-de-France, France', 'Paris, Texas, United States']);
  });

  test('a prefix finds the largest place first', async () => {
    expect(await searchFirstName('chica')).toBe('Chicago');
  });

  test('a prefix of "saint" finds names that abbreviate it', async () => {
    expect(await searchLabels('sain')).toContain('St. Louis, Missouri, United States');
  });

  test('a prefix of an alias does not displace primary names', async () => {
    expect(await searchLabels('san')).not.toContainEqual(expect.stringContaining('Shanghai'));
  });

  test.each([
    ['roma', 'Rome'],
    ['wien', 'Vienna'],
    ['milano', 'Milan'],
  ])('the local name "%s" ranks %s above villages', async (text, expectedName) => {
    expect(await searchFirstName(text)).toBe(expectedName);
  });

  test('a search returns at most 20 places', async () => {
    expect(await gazetteer.search('s')).toHaveLength(20);
  });

  test('places of one name and region have distinct labels', async () => {
    const labels = await searchLabels('newport england');

    expect(labels.filter((label) => label.startsWith('Newport, ')).length).toBeGreaterThan(1);
    expect(labels).toEqual([...new Set(labels)]);
  });
});

describe('text without a match', () => {
  test.each(['', '   ', ',', '?!.*[(\\', '🚗🧽', '\ud83d', '\n\t', 'xyzzyq', '97201'])(
    '%j gives no places',
    async (text) => {
      expect(await gazetteer.search(text)).toEqual([]);
    },
  );

  test('text of 120 characters is searched', async () => {
    expect(await searchFirstName('paris'.padEnd(120))).toBe('Paris');
  });

  test('text of 121 characters gives no places', async () => {
    expect(await gazetteer.search('paris'.padEnd(121))).toEqual([]);
  });
});

test('a partly typed alias with another initial ranks below the names that start with the text', async () => {
  const labels = (await createGazetteerSearch().search('portl')).map(({ label }) => label);

  expect(labels.indexOf('Kenitra')).toBeGreaterThan(labels.indexOf('Portlaoise'));
});
