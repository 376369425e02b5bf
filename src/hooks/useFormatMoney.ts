import {useAppSelector} from '../redux/hooks';
import {selectCurrency} from '../redux/settings/selectors';
import {formatCurrency} from '../utils/numberFormat';

/** Returns a function that formats cents with the currency symbol from Settings. */
export function useFormatMoney(): (cents: number) => string {
  const currency = useAppSelector(selectCurrency);
  return cents => formatCurrency(cents, currency);
}
