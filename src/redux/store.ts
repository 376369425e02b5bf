import {configureStore} from '@reduxjs/toolkit';
import type {Store} from '@reduxjs/toolkit';
import {toLocalDate} from '../domain/dates';
import type {ArchiveRepository} from '../storage/archiveRepository';
import {createSerialQueue} from '../utils/serialQueue';
import {committedArchiveReducer} from './archive/slice';
import {clockReducer} from './clock/slice';
import type {AppDispatch, RootState, StoreAction, StoreServices} from './types';

export type AppStore = Store<RootState, StoreAction> & {dispatch: AppDispatch};

/** Rejects if the archive does not load, so that no store exists that could overwrite it. */
export async function openStore(
  repository: ArchiveRepository,
  getCurrentTime: () => Date = () => new Date(),
): Promise<AppStore> {
  const archive = await repository.load();
  const services: StoreServices = {
    repository,
    enqueue: createSerialQueue(),
    getCurrentTime,
  };
  return configureStore({
    reducer: {archive: committedArchiveReducer, clock: clockReducer},
    preloadedState: {archive, clock: {today: toLocalDate(getCurrentTime())}},
    // DevTools and both checks traverse the whole archive on each dispatch.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
