import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {INTEGER_FORMAT, readNumberText} from '../../../components/form';
import {Notice} from '../../../components/ui';
import {formatChange} from '../../../utils/numberFormat';
import type {PartForm} from './partFormValues';

interface Props {
  control: PartForm['control'];
  savedStock: number;
}

/** Shown once the typed stock differs from `savedStock`. */
export function CountCorrectionNotice({control, savedStock}: Props): ReactNode {
  const stockText = useWatch({control, name: 'stock'});
  const stock = readNumberText(INTEGER_FORMAT, stockText.trim() || '0');
  if (stock === null || stock === savedStock) {
    return null;
  }
  return (
    <Notice
      tone="brand"
      title={`Count correction: ${formatChange(savedStock, stock)}`}
      message="No purchase is saved. For a delivery, use Restock."
    />
  );
}
