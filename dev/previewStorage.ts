import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Archive} from '../src/domain/archive';
import {createArchiveRepository} from '../src/storage/archiveRepository';
import type {KeyValueStorage} from '../src/storage/keyValueStorage';
import {buildExtremeArchive} from './data/extremeArchive';
import {generateArchive} from './data/generatedArchive';
import {buildSampleArchive} from './data/sampleArchive';

/** The values of `?data=`. Each has its own database, which is seeded once. */
const DATA_SETS: Record<string, () => Archive | Promise<Archive> | null> = {
  sample: () => buildSampleArchive(new Date()),
  empty: () => null,
  large: () => generateArchive({entryCount: 300_000, endTime: new Date()}),
  extreme: () => buildExtremeArchive(new Date()),
};

const rejectCall = (): Promise<never> =>
  Promise.reject(new Error('Preview storage rejected the call'));

/** The values of `?storage=`, with the methods that each replaces. */
const STORAGE_FAULTS: Record<string, Partial<KeyValueStorage>> = {
  working: {},
  failing: {
    setItem: rejectCall,
    setMany: rejectCall,
    removeItem: rejectCall,
    clear: rejectCall,
  },
  unreadable: {getItem: rejectCall},
  damaged: {getItem: async () => '{'},
  newer: {getItem: async () => '{"_persist":{"version":999}}'},
  pending: {getItem: () => new Promise(() => {})},
};

function readOption<Value>(
  options: Record<string, Value>,
  name: string,
): Value {
  const value = options[name];
  if (!value) {
    throw new Error(
      `Unknown preview option ${name}; expected one of ${Object.keys(options).join(', ')}`,
    );
  }
  return value;
}

export async function openPreviewStorage(
  query: URLSearchParams,
): Promise<KeyValueStorage> {
  const dataSetName = query.get('data') ?? 'sample';
  const buildArchive = readOption(DATA_SETS, dataSetName);
  const fault = readOption(STORAGE_FAULTS, query.get('storage') ?? 'working');
  const databaseName = `strikebook-${dataSetName}`;
  const storage = createAsyncStorage(databaseName);

  // The flag is kept outside the database, so that "Erase all data" leaves it empty.
  if (!localStorage.getItem(databaseName)) {
    const archive = await buildArchive();
    if (archive) {
      await createArchiveRepository(storage).save(archive);
    }
    localStorage.setItem(databaseName, 'seeded');
  }
  return Object.assign(storage, fault);
}
