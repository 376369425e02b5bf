import isObject from 'lodash/isObject';
import set from 'lodash/set';
import type {Storage} from 'redux-persist';
import type {Archive} from '../domain/archive';
import type {KeyValueStorage} from './keyValueStorage';
import {ArchiveLoadError, parseStoredJson} from './loadError';
import {parseManifest} from './manifest';
import type {Manifest} from './manifest';
import {
  getChunkKey,
  listObsoleteChunkKeys,
  serializeChangedChunks,
  splitArchive,
} from './partitions';
import type {Partition, Partitions, Rows} from './partitions';

export type VersionedArchive = Archive & Pick<Manifest, '_persist'>;

async function readChunk(
  storage: KeyValueStorage,
  key: string,
  rowCount: number,
): Promise<Rows> {
  const value = await storage.getItem(key);
  if (value === null) {
    throw new ArchiveLoadError('damaged', `Chunk ${key} is missing`);
  }
  const rows = parseStoredJson(key, value);
  if (!Array.isArray(rows) || !rows.every(isObject)) {
    throw new ArchiveLoadError(
      'damaged',
      `Chunk ${key} is not an array of rows`,
    );
  }
  if (rows.length !== rowCount) {
    throw new ArchiveLoadError(
      'damaged',
      `Chunk ${key} has ${rows.length} rows; expected ${rowCount}`,
    );
  }
  return rows;
}

async function readPartition(
  storage: KeyValueStorage,
  key: string,
  rowCounts: number[],
): Promise<[string, Partition]> {
  // A batch read binds one SQL variable per key, and older Android versions allow only 999.
  const chunks = await Promise.all(
    rowCounts.map((rowCount, index) =>
      readChunk(storage, getChunkKey(key, index), rowCount),
    ),
  );
  // Immer skips a frozen array. Otherwise the first save would traverse every row.
  const rows = Object.freeze(([] as unknown[]).concat(...chunks));
  return [key, {rows, chunks}];
}

function buildManifest(
  {_persist, settings}: VersionedArchive,
  partitions: Partitions,
): Manifest {
  const chunks: Manifest['chunks'] = {};
  partitions.forEach((partition, key) => {
    chunks[key] = partition.chunks.map(rows => rows.length);
  });
  return {_persist, settings: {...settings}, chunks};
}

/**
 * Creates a redux-persist storage that takes and returns state objects. It
 * stores a manifest under the given key, and the rows in chunks beside it.
 * Calls must not overlap.
 */
export function createChunkedEngine(
  storage: KeyValueStorage,
  supportedVersion: number,
): Storage {
  let savedPartitions: Partitions = new Map();

  return {
    async getItem(manifestKey: string): Promise<object | null> {
      const value = await storage.getItem(manifestKey);
      if (value === null) {
        return null;
      }
      const {chunks, ...state} = parseManifest(
        manifestKey,
        value,
        supportedVersion,
      );
      savedPartitions = new Map(
        await Promise.all(
          Object.entries(chunks).map(([key, rowCounts]) =>
            readPartition(storage, key, rowCounts),
          ),
        ),
      );
      savedPartitions.forEach(({rows}, key) =>
        set(state, key.split('/'), rows),
      );
      return state;
    },

    async setItem(manifestKey: string, state: VersionedArchive): Promise<void> {
      const partitions = splitArchive(state, savedPartitions);
      await storage.setMany({
        ...serializeChangedChunks(partitions, savedPartitions),
        [manifestKey]: JSON.stringify(buildManifest(state, partitions)),
      });
      const obsoleteKeys = listObsoleteChunkKeys(partitions, savedPartitions);
      savedPartitions = partitions;
      // A chunk outside the manifest is never read, so a failed removal is harmless.
      // A late one is not: it could delete a chunk that the next write stores.
      await Promise.allSettled(
        obsoleteKeys.map(key => storage.removeItem(key)),
      );
    },

    async removeItem(): Promise<void> {
      await storage.clear();
      savedPartitions = new Map();
    },
  };
}
