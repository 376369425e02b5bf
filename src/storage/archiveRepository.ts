import omit from 'lodash/omit';
import {createMigrate, createPersistoid, getStoredState} from 'redux-persist';
import type {PersistConfig, PersistedState} from 'redux-persist';
import {z} from 'zod';
import {EMPTY_ARCHIVE} from '../domain/archive';
import type {Archive} from '../domain/archive';
import {settingsSchema} from '../domain/settings';
import {createChunkedEngine} from './chunkedEngine';
import type {VersionedArchive} from './chunkedEngine';
import {CURRENT_FORMAT} from './format';
import type {ArchiveFormat} from './format';
import type {KeyValueStorage} from './keyValueStorage';
import {ArchiveLoadError} from './loadError';

/** Calls must not overlap; the commit queue ensures that. */
export interface ArchiveRepository {
  /** Never writes. Rejects unless the whole archive was read. */
  load(): Promise<Archive>;
  /** Stores the whole change or none of it. */
  save(archive: Archive): Promise<void>;
  erase(): Promise<void>;
}

const MANIFEST_KEY = 'manifest';

// Rows are validated when they are written. Doing so again would add seconds to a launch.
const flatTableSchema = z.custom<never[]>(Array.isArray);
const monthlyTableSchema = z.record(z.string(), flatTableSchema);

// Strict, because the next save would delete the chunks of a table that was ignored here.
const archiveSchema: z.ZodType<Archive> = z.strictObject({
  tools: flatTableSchema,
  journal: monthlyTableSchema,
  orders: monthlyTableSchema,
  parts: flatTableSchema,
  purchases: monthlyTableSchema,
  budgets: flatTableSchema,
  acknowledgements: flatTableSchema,
  settings: settingsSchema,
});

function parseArchive(state: PersistedState): Archive {
  const result = archiveSchema.safeParse(omit(state, '_persist'));
  if (!result.success) {
    throw new ArchiveLoadError(
      'damaged',
      `Archive is malformed: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** A malformed result is the migration's fault. Reporting it as damage would offer to erase intact records. */
async function migrateArchive(
  state: PersistedState,
  {version, migrations}: ArchiveFormat,
): Promise<Archive> {
  try {
    return parseArchive(await createMigrate(migrations)(state, version));
  } catch (error) {
    throw new ArchiveLoadError(
      'migrationFailed',
      `Migration to version ${version} failed: ${String(error)}`,
    );
  }
}

export function createArchiveRepository(
  storage: KeyValueStorage,
  format: ArchiveFormat = CURRENT_FORMAT,
): ArchiveRepository {
  const engine = createChunkedEngine(storage, format.version);
  // redux-persist implements `deserialize` but omits it from its types.
  const config: PersistConfig<Archive> & {deserialize: false} = {
    key: MANIFEST_KEY,
    keyPrefix: '',
    storage: engine,
    serialize: false,
    deserialize: false,
    // `flush` rejects only if this handler throws.
    writeFailHandler: error => {
      throw error;
    },
  };

  return {
    async load() {
      const storedState = (await getStoredState(config)) as PersistedState;
      if (!storedState) {
        return EMPTY_ARCHIVE;
      }
      // A monthly table without rows has no partition in the manifest.
      const state = {journal: {}, orders: {}, purchases: {}, ...storedState};
      return state._persist.version < format.version
        ? migrateArchive(state, format)
        : parseArchive(state);
    },

    async save(archive) {
      const state: VersionedArchive = {
        ...archive,
        _persist: {version: format.version},
      };
      // A persistoid keeps the state of a failed write, so each write has its own.
      const persistoid = createPersistoid(config);
      persistoid.update(state);
      await persistoid.flush();
    },

    erase: () => engine.removeItem(MANIFEST_KEY),
  };
}
