import {EMPTY_ARCHIVE} from '../../domain/archive';
import {enqueueWrite} from '../commit';
import type {Command} from '../types';

export function eraseArchive(): Command {
  return enqueueWrite(async repository => {
    await repository.erase();
    return EMPTY_ARCHIVE;
  });
}
