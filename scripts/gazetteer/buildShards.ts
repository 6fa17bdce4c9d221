import { encodeRecord, encodeReference, isAsciiText, KEY_END, ROW_START } from '../../src/adapters/places/dataFormat';
import type { RecordAddress, Shards } from '../../src/adapters/places/dataFormat';
import { getAliasKeys, getPrimaryKeys } from './nameKeys';
import type { Settlement } from './readSettlements';

/** An alias ranks like a town: above villages of the same name, below every city that matches by its primary name. */
const ALIAS_POPULATION_DIVISOR = 4;
const MAX_ALIAS_RANK = 30_000;
const REFERENCE_WIDTH = encodeReference({ initial: 'a', offset: 0 }).length;

/** `record` is set on the one row that holds the settlement's data. Its other rows refer to that row. */
type Row = { key: string; rank: number; settlement: Settlement; record?: string };

function buildRows(settlement: Settlement, areaIndex: number): Row[] {
  const primaryKeys = getPrimaryKeys(settlement);
  const keys = [...new Set([...primaryKeys, ...getAliasKeys(settlement)])];
  // Records are stored under ASCII keys only, which omits the few places that have no Latin name.
  const recordKey = keys.find(isAsciiText);
  if (recordKey === undefined) return [];

  const aliasRank = Math.min(MAX_ALIAS_RANK, settlement.population / ALIAS_POPULATION_DIVISOR);
  return keys.map((key) => ({
    key,
    rank: primaryKeys.includes(key) ? settlement.population : aliasRank,
    settlement,
    record: key === recordKey ? encodeRecord({ ...settlement, areaIndex }, key) : undefined,
  }));
}

function computeAddresses(rowsByInitial: Map<string, Row[]>): Map<Settlement, RecordAddress> {
  const addresses = new Map<Settlement, RecordAddress>();
  for (const [initial, rows] of rowsByInitial) {
    let offset = 0;
    for (const { key, settlement, record } of rows) {
      offset += (ROW_START + key + KEY_END).length;
      if (record !== undefined) addresses.set(settlement, { initial, offset });
      offset += record?.length ?? REFERENCE_WIDTH;
    }
  }
  return addresses;
}

function encodeRow({ key, settlement, record }: Row, addresses: Map<Settlement, RecordAddress>): string {
  const address = addresses.get(settlement);
  if (!address) throw new Error(`settlement "${settlement.name}" has no record`);
  return ROW_START + key + KEY_END + (record ?? encodeReference(address));
}

/** `settlements` is sorted largest first, which orders rows of equal rank. */
export function buildShards(settlements: Settlement[], getAreaIndex: (settlement: Settlement) => number) {
  const rows = settlements
    .flatMap((settlement) => buildRows(settlement, getAreaIndex(settlement)))
    .sort((first, second) => second.rank - first.rank);
  const rowsByInitial = Map.groupBy(rows, ({ key }) => key.charAt(0));
  const addresses = computeAddresses(rowsByInitial);

  const names: Shards = {};
  const nonLatinNames: Shards = {};
  for (const [initial, shardRows] of rowsByInitial) {
    const shards = isAsciiText(initial) ? names : nonLatinNames;
    shards[initial] = shardRows.map((row) => encodeRow(row, addresses)).join('') + ROW_START;
  }
  return { names, nonLatinNames, addresses };
}
