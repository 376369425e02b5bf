import {useWatch} from 'react-hook-form';
import {createMoneyFormat, readNumberText} from '../../../components/form';
import {useAppSelector} from '../../../redux/hooks';
import {selectCurrency} from '../../../redux/settings/selectors';
import type {OrderForm} from './orderFormValues';

/** Returns the labour cost in cents, or 0 while its field is blank or invalid. */
export function useTypedLabourCost(control: OrderForm['control']): number {
  const moneyFormat = createMoneyFormat(useAppSelector(selectCurrency));
  const text = useWatch({control, name: 'labourCostCents'});
  return readNumberText(moneyFormat, text) ?? 0;
}
