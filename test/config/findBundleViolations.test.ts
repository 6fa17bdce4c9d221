import { findBundleViolations } from '../../scripts/native/findBundleViolations';

test.each(['/dev/scenarios.ts', '/test/fakes/fakeClock.ts'])('%s in the bundle is reported', (source) => {
  expect(findBundleViolations({ sizeBytes: 1, sources: ['/index.ts', source] })).toEqual([
    `the bundle includes ${source}`,
  ]);
});

test("a package's own dev directory is accepted", () => {
  expect(findBundleViolations({ sizeBytes: 1, sources: ['/index.ts', '/node_modules/a/dev/b.js'] })).toEqual([]);
});

test('a source map with another path format is reported', () => {
  expect(findBundleViolations({ sizeBytes: 1, sources: ['index.ts'] })).toEqual([
    'the source map does not list /index.ts',
  ]);
});

test('a bundle over 13 MB is reported', () => {
  expect(findBundleViolations({ sizeBytes: 13_000_001, sources: ['/index.ts'] })).toEqual([
    'the bundle exceeds 13.00 MB',
  ]);
});
