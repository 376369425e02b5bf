import type {ReactNode} from 'react';
import {SectionHeading} from '../../../components/layout';
import {HighlightCard, HighlightFigure, Stack} from '../../../components/ui';
import type {Month} from '../../../domain/dates';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {selectMonthlyCosts} from '../../../redux/costs/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {formatMonth} from '../../../utils/dateFormat';
import {formatCount} from '../../../utils/numberFormat';
import {PurchaseNotice} from '../components/PurchaseNotice';

interface Props {
  month: Month;
  purchaseCount: number;
}

/** The total and count above the list of one month's purchases. */
export function PurchasesSummary({month, purchaseCount}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const totalCents = useAppSelector(
    state => selectMonthlyCosts(state, month).purchaseCostCents,
  );
  return (
    <>
      <Stack>
        <HighlightCard>
          <HighlightFigure
            label={`Bought in ${formatMonth(month, 'long')}`}
            value={formatMoney(totalCents)}
          />
        </HighlightCard>
        <PurchaseNotice />
      </Stack>
      <SectionHeading
        title={formatCount(purchaseCount, 'purchase')}
        gaps="aboveAndBelow"
      />
    </>
  );
}
