import { containsInstant, findGaps, hasOverlap, mergeIntervals } from '../../src/domain/interval';

function buildInterval(startMs: number, endMs: number) {
  return { startMs, endMs };
}

test('intervals that only touch do not overlap', () => {
  expect(hasOverlap(buildInterval(0, 5), buildInterval(5, 9))).toBe(false);
});

test.each([
  [0, true],
  [5, false],
])('containsInstant of [0, 5) and %i is %s', (instantMs, expected) => {
  expect(containsInstant(buildInterval(0, 5), instantMs)).toBe(expected);
});

test('mergeIntervals joins touching and nested intervals only', () => {
  const intervals = [buildInterval(0, 5), buildInterval(1, 2), buildInterval(5, 7), buildInterval(8, 9)];

  expect(mergeIntervals(intervals)).toEqual([buildInterval(0, 7), buildInterval(8, 9)]);
});

test('findGaps returns the uncovered parts inside the bounds', () => {
  const intervals = [buildInterval(0, 1), buildInterval(3, 4), buildInterval(6, 7), buildInterval(20, 30)];

  expect(findGaps(buildInterval(2, 9), intervals)).toEqual([
    buildInterval(2, 3),
    buildInterval(4, 6),
    buildInterval(7, 9),
  ]);
});
