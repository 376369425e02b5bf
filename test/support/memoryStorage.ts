import type {KeyValueStorage} from '../../src/storage/keyValueStorage';

export type StorageMethod = keyof KeyValueStorage;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The methods called so far, in order, rejected calls included. */
  calls: StorageMethod[];
  /** Runs before each call. Throwing or rejecting fails the call and changes nothing. */
  beforeCall: (method: StorageMethod) => void | Promise<void>;
  rejectWrites(): void;
  rejectReads(): void;
  acceptAllCalls(): void;
}

interface Options {
  values?: Iterable<[string, string]>;
  /** `getItem` rejects a larger value, as Android does above 2 MB. */
  maxValueBytes?: number;
}

export function countUtf8Bytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

export function createMemoryStorage({
  values: initialValues = [],
  maxValueBytes,
}: Options = {}): MemoryStorage {
  const values = new Map(initialValues);

  async function beginCall(method: StorageMethod): Promise<void> {
    storage.calls.push(method);
    await storage.beforeCall(method);
  }

  function rejectCalls(isRejected: (method: StorageMethod) => boolean): void {
    storage.beforeCall = method => {
      if (isRejected(method)) {
        throw new Error(`Storage rejected ${method}`);
      }
    };
  }

  const storage: MemoryStorage = {
    values,
    calls: [],
    beforeCall: () => {},
    rejectWrites: () => rejectCalls(method => method !== 'getItem'),
    rejectReads: () => rejectCalls(method => method === 'getItem'),
    acceptAllCalls: () => rejectCalls(() => false),

    async getItem(key) {
      await beginCall('getItem');
      const value = values.get(key) ?? null;
      if (value && maxValueBytes && countUtf8Bytes(value) > maxValueBytes) {
        throw new Error(`Value of ${key} exceeds ${maxValueBytes} bytes`);
      }
      return value;
    },
    async setItem(key, value) {
      await beginCall('setItem');
      values.set(key, value);
    },
    async setMany(entries) {
      await beginCall('setMany');
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      await beginCall('removeItem');
      values.delete(key);
    },
    async clear() {
      await beginCall('clear');
      values.clear();
    },
  };
  return storage;
}
