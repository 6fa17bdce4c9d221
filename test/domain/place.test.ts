import { getDistanceKm, roundCoordinates } from '../../src/domain/place';

test('coordinates are rounded to two decimals', () => {
  expect(roundCoordinates({ lat: 45.52345, lon: -122.67621 })).toEqual({ lat: 45.52, lon: -122.68 });
});

test('one degree across the date line at the equator is 111 km', () => {
  expect(getDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111, 0);
});
