import type {ReactNode} from 'react';
import {Notice} from '../../../components/ui';

export function PurchaseNotice(): ReactNode {
  return (
    <Notice
      tone="neutral"
      message="Purchases are listed apart from spend. A part counts as spend when an order uses it."
    />
  );
}
