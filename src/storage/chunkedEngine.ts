import isObject from 'lodash/isObject';
import mapKeys from 'lodash/mapKeys';
import set from 'lodash/set';
import type {Storage} from 'redux-persist';
import type {Archive} from '../domain/archive';
import {freezeRows} from '../domain/tables';
import type {KeyValueStorage} from './keyValueStorage';
import {ArchiveLoadError, parseStoredJson} from './loadError';
import {parseManifest} from './manifest';
import type {Manifest} from './manifest';
import {
  getChunkKey,
  listObsoleteChunkKeys,
  pickUnchangedPartitions,
  serializeChangedChunks,
  splitArchive,
} from './partitions';
import type {Partition, Partitions, Rows} from './partitions';

export type VersionedArchive = Archive & Pick<Manifest, '_persist'>;

const NO_PARTITIONS: Partitions = new Map();

/** Each version has its own chunk keys, so an upgrade never overwrites the archive that it replaces. */
function addVersionPrefix(chunkKey: string, version: number): string {
  return version === 1 ? chunkKey : `v${version}/${chunkKey}`;
}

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
  version: number,
): Promise<[string, Partition]> {
  // A batch read binds one SQL variable per key, and older Android versions allow only 999.
  const chunks = await Promise.all(
    rowCounts.map((rowCount, index) =>
      readChunk(
        storage,
        addVersionPrefix(getChunkKey(key, index), version),
        rowCount,
      ),
    ),
  );
  const rows = freezeRows(([] as unknown[]).concat(...chunks));
  return [key, {rows, chunks}];
}

/**
 * Writes one chunk per call, because a whole archive can exceed the 999 keys of
 * a batch. That is safe without a transaction: no manifest names these keys yet.
 */
async function writeUpgradedChunks(
  storage: KeyValueStorage,
  partitions: Partitions,
  version: number,
): Promise<void> {
  for (const [key, {chunks}] of partitions) {
    for (const [index, rows] of chunks.entries()) {
      await storage.setItem(
        addVersionPrefix(getChunkKey(key, index), version),
        JSON.stringify(rows),
      );
    }
  }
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
  /** The partitions that are known to be stored under the keys of `supportedVersion`. */
  let savedPartitions = NO_PARTITIONS;
  /** The chunks of an older version, until a manifest of `supportedVersion` is stored. */
  let outdatedKeys: string[] = [];
  let isUpgradePending = false;

  const toStorageKey = (key: string): string =>
    addVersionPrefix(key, supportedVersion);

  function setStoredPartitions(partitions: Partitions, version: number): void {
    isUpgradePending = version < supportedVersion;
    savedPartitions = isUpgradePending ? NO_PARTITIONS : partitions;
    outdatedKeys = listObsoleteChunkKeys(savedPartitions, partitions).map(key =>
      addVersionPrefix(key, version),
    );
  }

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
      const {version} = state._persist;
      const partitions = new Map(
        await Promise.all(
          Object.entries(chunks).map(([key, rowCounts]) =>
            readPartition(storage, key, rowCounts, version),
          ),
        ),
      );
      setStoredPartitions(partitions, version);
      partitions.forEach(({rows}, key) => set(state, key.split('/'), rows));
      return state;
    },

    async setItem(manifestKey: string, state: VersionedArchive): Promise<void> {
      const partitions = splitArchive(state, savedPartitions);
      if (isUpgradePending) {
        await writeUpgradedChunks(storage, partitions, supportedVersion);
        savedPartitions = partitions;
        isUpgradePending = false;
      }
      const changedChunks = serializeChangedChunks(partitions, savedPartitions);
      const obsoleteKeys = [
        ...outdatedKeys,
        ...listObsoleteChunkKeys(partitions, savedPartitions).map(toStorageKey),
      ];

      // `setMany` can reject after its transaction has committed. The next write
      // must then store these partitions again, or its manifest would contradict them.
      savedPartitions = pickUnchangedPartitions(partitions, savedPartitions);
      await storage.setMany({
        ...mapKeys(changedChunks, (_value, key) => toStorageKey(key)),
        [manifestKey]: JSON.stringify(buildManifest(state, partitions)),
      });
      savedPartitions = partitions;
      outdatedKeys = [];

      // A chunk outside the manifest is never read, so a failed removal is harmless.
      // A late one is not: it could delete a chunk that the next write stores.
      await Promise.allSettled(
        obsoleteKeys.map(key => storage.removeItem(key)),
      );
    },

    async removeItem(): Promise<void> {
      await storage.clear();
      setStoredPartitions(NO_PARTITIONS, supportedVersion);
    },
  };
}
