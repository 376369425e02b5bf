import type {Settings} from '../../domain/records';
import type {RootState} from '../types';

export const selectSettings = (state: RootState): Settings =>
  state.archive.settings;

export const selectCurrency = (state: RootState): string =>
  selectSettings(state).currency;
