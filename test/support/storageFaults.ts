import type {ArchiveFormat} from '../../src/storage/format';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import {createMemoryStorage} from './memoryStorage';
import type {MemoryStorage} from './memoryStorage';

export const ANDROID_MAX_VALUE_BYTES = 2_000_000;

export function listWriteCalls(storage: MemoryStorage) {
  return storage.calls.filter(method => method !== 'getItem');
}

/** Loads the archive from a copy of `values`, as the next launch would. */
export function loadArchive(
  values: Iterable<[string, string]>,
  format?: ArchiveFormat,
) {
  return createArchiveRepository(createMemoryStorage({values}), format).load();
}

/**
 * Runs `operation`, and returns the stored values before each storage call and
 * after the last one: everything that a crash during it could leave behind.
 */
export async function recordCrashSnapshots(
  storage: MemoryStorage,
  operation: () => Promise<unknown>,
) {
  const snapshots: Map<string, string>[] = [];
  storage.beforeCall = () => {
    snapshots.push(new Map(storage.values));
  };
  await operation();
  storage.acceptAllCalls();
  return [...snapshots, new Map(storage.values)];
}

/** Blocks every call of `storage` until the returned function is called. */
export function pauseStorage(storage: MemoryStorage) {
  let resumeStorage = () => {};
  const resumed = new Promise<void>(resolve => {
    resumeStorage = resolve;
  });
  storage.beforeCall = () => resumed;
  return resumeStorage;
}
