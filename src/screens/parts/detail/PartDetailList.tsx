import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {List} from '../../../components/layout';
import {Card, Stack, Text} from '../../../components/ui';
import type {StockMovement} from '../../../domain/parts/partActivity';
import type {Part} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectPartDemand} from '../../../redux/parts/selectors';
import {spacing} from '../../../theme';
import {listActivityItems} from './activityItems';
import {ActivitySegment} from './ActivitySegment';
import {PartFieldsCard} from './PartFieldsCard';
import {StockCard} from './StockCard';
import {StockNotice} from './StockNotice';

interface Props {
  part: Part;
  movements: readonly StockMovement[];
}

/** The content of Part detail. It is one virtualised list, because `movements` can have thousands of rows. */
export function PartDetailList({part, movements}: Props): ReactNode {
  const demand = useAppSelector(state => selectPartDemand(state, part.id));
  const items = useMemo(
    () => [
      ...listActivityItems('Needed by', demand.lines),
      ...listActivityItems('Used and bought', movements),
    ],
    [demand, movements],
  );

  return (
    <List
      data={items}
      hasGaps={false}
      renderItem={({item}) => <ActivitySegment item={item} />}
      ListHeaderComponent={
        <Stack>
          <StockCard part={part} demandQty={demand.qty} />
          <StockNotice part={part} demandQty={demand.qty} />
          <PartFieldsCard part={part} />
        </Stack>
      }
      ListFooterComponent={
        movements.length === 0 ? (
          <Card title="Used and bought" style={styles.emptyCard}>
            <Text variant="label">
              Nothing yet. Restocks and completed orders will appear here.
            </Text>
          </Card>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyCard: {marginTop: spacing.md},
});
