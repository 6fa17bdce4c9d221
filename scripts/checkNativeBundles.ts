// Exports the production entry as Hermes bytecode for both platforms, and checks each bundle's sources and size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations, formatMegabytes } from './native/findBundleViolations';
import { PROJECT_ROOT, runExpoCli } from './native/runExpoCli';

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };
/** Bytecode gets a flat source map, and JavaScript an index map with a section for each module. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'native');

/** The Hermes compiler has no binary for Linux on Arm, so the check measures minified JavaScript there. */
const IS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getSources(sourceMap: SourceMap): string[] {
  return 'sections' in sourceMap ? sourceMap.sections.flatMap(({ map }) => getSources(map)) : sourceMap.sources;
}

const exportArguments = ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
runExpoCli('expo', IS_BYTECODE ? exportArguments : [...exportArguments, '--no-bytecode']);

for (const [platform, { bundle }] of Object.entries(readJson<ExportMetadata>('metadata.json').fileMetadata)) {
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const sources = getSources(readJson<SourceMap>(`${bundle}.map`));
  console.log(
    `${platform}: ${formatMegabytes(sizeBytes)} of ${IS_BYTECODE ? 'bytecode' : 'JavaScript'} from ${sources.length} modules`,
  );
  for (const violation of findBundleViolations({ sizeBytes, sources })) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
