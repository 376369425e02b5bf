import {createAction} from '@reduxjs/toolkit';
import type {Action} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import type {Archive} from '../../domain/archive';

/** An archive that has been written. Only the commit queue makes this assertion. */
export type StoredArchive = Archive & {readonly brand: 'StoredArchive'};

export const archiveCommitted = createAction<
  StoredArchive,
  'archive/committed'
>('archive/committed');

export function committedArchiveReducer(
  archive: Archive = EMPTY_ARCHIVE,
  action: Action,
): Archive {
  return archiveCommitted.match(action) ? action.payload : archive;
}
