import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardSegment, Heading} from '../../../components/ui';
import {spacing} from '../../../theme';
import type {ActivityItem} from './activityItems';
import {OrderActivityRow} from './OrderActivityRow';
import {PurchaseActivityRow} from './PurchaseActivityRow';

interface Props {
  item: ActivityItem;
}

/** The first segment of a card also holds its title and the gap above it. */
export function ActivitySegment({
  item: {activity, cardTitle, isFirst, isLast},
}: Props): ReactNode {
  return (
    <View style={isFirst && styles.firstSegment}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {isFirst && (
          <View style={styles.heading}>
            <Heading title={cardTitle} />
          </View>
        )}
        {'order' in activity ? (
          <OrderActivityRow order={activity.order} qty={activity.qty} />
        ) : (
          <PurchaseActivityRow purchase={activity.purchase} />
        )}
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  firstSegment: {paddingTop: spacing.md},
  heading: {paddingTop: spacing.xs, paddingBottom: spacing.md},
});
