import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow, Card, Text} from '../../../components/ui';
import type {Timestamp} from '../../../domain/dates';
import type {Warning} from '../../../domain/signals/signals';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {spacing} from '../../../theme';
import {formatRelativeDateTime} from '../../../utils/dateFormat';
import {joinDetails} from '../../../utils/text';
import {getSignalTitle} from '../signalLabels';
import type {AcknowledgeWarnings} from '../useAcknowledgeWarnings';
import {useSignalFix} from '../useSignalFix';
import {SignalSummary} from './SignalSummary';

interface Props {
  warning: Warning;
  /** Undefined while the warning is open. */
  acknowledgedAt: Timestamp | undefined;
  onAcknowledge: AcknowledgeWarnings;
}

/** Props are compared by value, because each recalculation creates new warning objects. */
export const WarningCard = memo(
  ({warning, acknowledgedAt, onAcknowledge}: Props): ReactNode => {
    const today = useCurrentDate();
    const fix = useSignalFix(warning);
    const title = getSignalTitle(warning);
    return (
      <Card style={styles.card}>
        <SignalSummary
          signal={warning}
          tone={acknowledgedAt ? 'neutral' : 'warning'}>
          {acknowledgedAt ? (
            <Text variant="label" color="success">
              {joinDetails(
                'Acknowledged',
                formatRelativeDateTime(acknowledgedAt, today),
              )}
            </Text>
          ) : null}
        </SignalSummary>
        <ButtonRow>
          {acknowledgedAt ? null : (
            <Button
              label="Acknowledge"
              accessibilityLabel={`Acknowledge: ${title}`}
              icon="Check"
              variant="neutral"
              isCompact
              grow={1}
              onPress={() => onAcknowledge([warning])}
            />
          )}
          <View style={styles.fixButton}>
            <Button
              {...fix}
              accessibilityLabel={`${fix.label}: ${title}`}
              variant="secondary"
              isCompact
            />
          </View>
        </ButtonRow>
      </Card>
    );
  },
  isEqual,
);

const styles = StyleSheet.create({
  // The list has no gaps, because its persistent rows touch.
  card: {marginBottom: spacing.md},
  // A width that does not depend on the label aligns the buttons of all cards.
  fixButton: {flexBasis: '41%', flexGrow: 1},
});
