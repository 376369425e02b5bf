import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Card, IconTile, ListRow} from '../../../components/ui';
import type {MonthlyCosts} from '../../../domain/costs/monthlyCosts';
import {useFormatMoney} from '../../../hooks/useFormatMoney';

interface Props {
  costs: MonthlyCosts;
}

export function PurchasesCard({
  costs: {month, purchaseCostCents},
}: Props): ReactNode {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  return (
    <Card onPress={() => navigation.navigate('Purchases', {month})}>
      <ListRow
        title="Stock purchases"
        subtitle="Not counted as spend"
        leading={<IconTile icon="PackagePlus" tone="neutral" />}
        value={formatMoney(purchaseCostCents)}
        hasChevron
      />
    </Card>
  );
}
