// Generates src/adapters/places/data from GeoNames. docs/place-search.md describes the output.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { GazetteerData } from '../../src/adapters/places/gazetteerData';
import { buildArea, buildCountries } from './buildAreas';
import { buildLatitudeBands } from './buildLatitudeBands';
import { buildShards } from './buildShards';
import { readSettlements } from './readSettlements';
import { resolveHomonyms } from './resolveHomonyms';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/adapters/places/data');

const settlements = resolveHomonyms(readSettlements());
const areas = [...new Set(settlements.map(buildArea))].sort();
const { names, nonLatinNames, addresses } = buildShards(settlements, (settlement) =>
  areas.indexOf(buildArea(settlement)),
);
const data: GazetteerData = {
  names,
  nonLatinNames,
  areas,
  countries: buildCountries(settlements),
  latitudeBands: buildLatitudeBands(addresses),
};

for (const [fileName, content] of Object.entries(data)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${fileName}.json`), `${JSON.stringify(content, null, 1)}\n`);
}
console.log(`Wrote ${addresses.size} places in ${areas.length} areas to ${OUTPUT_DIRECTORY}`);
