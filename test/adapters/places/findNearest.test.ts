import { createGazetteerSearch } from '../../../src/adapters/places/gazetteer';

const gazetteer = createGazetteerSearch();

test.each([
  ['Times Square', { lat: 40.76, lon: -73.99 }, 'New York City'],
  ['Camden', { lat: 51.54, lon: -0.14 }, 'London'],
  ['Kreuzberg', { lat: 52.5, lon: 13.4 }, 'Berlin'],
  ['Shibuya', { lat: 35.66, lon: 139.7 }, 'Tokyo'],
])('a position in %s is labelled with the city', async (_neighbourhood, coordinates, expectedName) => {
  const place = await gazetteer.findNearest(coordinates);

  expect(place?.label).toBe(expectedName);
});

test('a town next to a large city keeps its own name', async () => {
  const place = await gazetteer.findNearest({ lat: 48.8, lon: 2.13 });

  expect(place?.label).toBe('Versailles');
});

test('the nearest place equals its search result', async () => {
  const [expectedPlace] = await gazetteer.search('Tromsø');

  expect(await gazetteer.findNearest({ lat: 69.65, lon: 18.96 })).toEqual(expectedPlace);
});

test('a place across the antimeridian is found', async () => {
  const place = await gazetteer.findNearest({ lat: 63.06, lon: -179.99 });

  expect(place?.label).toBe('Beringovskiy');
});

test('a place 1.5 degrees of longitude away is found at a high latitude', async () => {
  const place = await gazetteer.findNearest({ lat: 78.22, lon: 17.15 });

  expect(place?.label).toBe('Longyearbyen');
});

test.each([
  ['45 km from the nearest place', { lat: 78.625, lon: 15.65 }],
  ['in the ocean', { lat: 0, lon: -30 }],
  ['at the North Pole', { lat: 90, lon: 0 }],
  ['at the South Pole', { lat: -90, lon: 180 }],
])('a position %s has no place', async (_description, coordinates) => {
  expect(await gazetteer.findNearest(coordinates)).toBeNull();
});
