export type LoadFailureReason =
  'unreadable' | 'damaged' | 'newerVersion' | 'migrationFailed';

export class ArchiveLoadError extends Error {
  readonly reason: LoadFailureReason;

  constructor(reason: LoadFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Any error other than an ArchiveLoadError comes from the key-value storage. */
export function getLoadFailureReason(error: unknown): LoadFailureReason {
  return error instanceof ArchiveLoadError ? error.reason : 'unreadable';
}

export function parseStoredJson(key: string, value: string): unknown {
  try {
    return JSON.parse(value);
  } catch {
    throw new ArchiveLoadError('damaged', `Value of ${key} is not valid JSON`);
  }
}
