import type {LocalDate} from '../domain/dates';
import {selectToday} from '../redux/clock/selectors';
import {useAppSelector} from '../redux/hooks';

export function useCurrentDate(): LocalDate {
  return useAppSelector(selectToday);
}
