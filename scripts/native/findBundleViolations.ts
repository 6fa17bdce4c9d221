const MAXIMUM_SIZE_BYTES = 13_000_000;
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

/** `sources` are the source map's paths, in which "/" is the project root. */
export function findBundleViolations({ sizeBytes, sources }: { sizeBytes: number; sources: string[] }): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle includes ${source}`);
  // If the path format changed, the pattern above would match nothing and pass silently.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`the source map does not list ${ENTRY_SOURCE}`);
  if (sizeBytes > MAXIMUM_SIZE_BYTES) violations.push(`the bundle exceeds ${formatMegabytes(MAXIMUM_SIZE_BYTES)}`);
  return violations;
}
