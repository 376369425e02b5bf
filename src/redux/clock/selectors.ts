import type {LocalDate} from '../../domain/dates';
import type {RootState} from '../types';

export const selectToday = (state: RootState): LocalDate => state.clock.today;
