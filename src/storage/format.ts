import type {MigrationManifest} from 'redux-persist';

export interface ArchiveFormat {
  version: number;
  /** The function at key N converts a version N − 1 archive to version N. */
  migrations: MigrationManifest;
}

/** docs/storage.md lists the steps for a new version. */
export const CURRENT_FORMAT: ArchiveFormat = {version: 1, migrations: {}};
