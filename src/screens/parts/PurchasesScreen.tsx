import type {ReactNode} from 'react';
import {
  List,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../components/layout';
import {Button, CardSegment, MessageCard} from '../../components/ui';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectPurchasesNewestFirst} from '../../redux/parts/purchaseSelectors';
import {formatMonth} from '../../utils/dateFormat';
import {PurchaseRow} from './purchases/PurchaseRow';
import {PurchasesSummary} from './purchases/PurchasesSummary';

export function PurchasesScreen({
  navigation,
  route,
}: StackScreenProps<'Purchases'>): ReactNode {
  const {month} = route.params;
  const purchases = useAppSelector(state =>
    selectPurchasesNewestFirst(state, month),
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Stock purchases"
          subtitle={formatMonth(month, 'longWithYear')}
        />
      }>
      {purchases.length > 0 ? (
        <List
          data={purchases}
          hasGaps={false}
          ListHeaderComponent={
            <PurchasesSummary month={month} purchaseCount={purchases.length} />
          }
          renderItem={({item, index}) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === purchases.length - 1}>
              <PurchaseRow purchase={item} />
            </CardSegment>
          )}
        />
      ) : (
        <ScrollContent>
          <MessageCard
            icon="PackagePlus"
            title={`No purchases in ${formatMonth(month, 'long')}`}
            message="When you restock a part, it is saved as a purchase with that day’s date.">
            <Button
              label="Go to Parts"
              icon="Package"
              onPress={() => navigation.popTo('Tabs', {screen: 'Parts'})}
            />
          </MessageCard>
        </ScrollContent>
      )}
    </Screen>
  );
}
