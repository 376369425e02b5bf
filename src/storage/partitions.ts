import chunk from 'lodash/chunk';
import type {Archive} from '../domain/archive';
import {areRowsIdentical} from '../domain/tables';

export type Rows = readonly unknown[];
type TableName = Exclude<keyof Archive, 'settings'>;

/** A flat table or one month of a monthly table, with the chunks that it is stored as. */
export interface Partition {
  rows: Rows;
  chunks: readonly Rows[];
}

/** Keyed by `tools` or `journal/2027-01`. */
export type Partitions = ReadonlyMap<string, Partition>;

/**
 * Android cannot read back a value above 2 MB. These counts keep a chunk under
 * 1.5 MB with every field at its limit. The type requires a count for each table.
 */
const ROWS_PER_CHUNK: Record<TableName, number> = {
  tools: 250,
  journal: 500,
  orders: 32,
  parts: 250,
  purchases: 500,
  budgets: 500,
  acknowledgements: 250,
};

const TABLE_NAMES = Object.keys(ROWS_PER_CHUNK) as TableName[];

export function getChunkKey(partitionKey: string, chunkIndex: number): string {
  return `${partitionKey}/${chunkIndex}`;
}

/** Splits `archive`, reusing each partition of `saved` whose rows have the same reference. */
export function splitArchive(archive: Archive, saved: Partitions): Partitions {
  const partitions = new Map<string, Partition>();
  const addPartition = (
    key: string,
    rows: Rows,
    rowsPerChunk: number,
  ): void => {
    const savedPartition = saved.get(key);
    partitions.set(
      key,
      savedPartition?.rows === rows
        ? savedPartition
        : {rows, chunks: chunk(rows, rowsPerChunk)},
    );
  };

  for (const name of TABLE_NAMES) {
    const table = archive[name];
    if (Array.isArray(table)) {
      addPartition(name, table, ROWS_PER_CHUNK[name]);
    } else {
      for (const [month, rows] of Object.entries<Rows>(table)) {
        addPartition(`${name}/${month}`, rows, ROWS_PER_CHUNK[name]);
      }
    }
  }
  return partitions;
}

export function pickUnchangedPartitions(
  next: Partitions,
  saved: Partitions,
): Partitions {
  const unchanged = new Map<string, Partition>();
  next.forEach((partition, key) => {
    if (partition === saved.get(key)) {
      unchanged.set(key, partition);
    }
  });
  return unchanged;
}

/** Returns the JSON of each chunk of `next` that differs from `saved`, by chunk key. */
export function serializeChangedChunks(
  next: Partitions,
  saved: Partitions,
): Record<string, string> {
  const values: Record<string, string> = {};
  next.forEach((partition, key) => {
    const savedPartition = saved.get(key);
    if (partition === savedPartition) {
      return;
    }
    partition.chunks.forEach((rows, index) => {
      if (!areRowsIdentical(rows, savedPartition?.chunks[index])) {
        values[getChunkKey(key, index)] = JSON.stringify(rows);
      }
    });
  });
  return values;
}

/** Returns the keys of the chunks that `saved` has and `next` lacks. */
export function listObsoleteChunkKeys(
  next: Partitions,
  saved: Partitions,
): string[] {
  const chunkKeys: string[] = [];
  saved.forEach(({chunks}, key) => {
    for (
      let index = next.get(key)?.chunks.length ?? 0;
      index < chunks.length;
      index++
    ) {
      chunkKeys.push(getChunkKey(key, index));
    }
  });
  return chunkKeys;
}
