import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {CardSegment, Text, Touchable} from '../../../components/ui';
import type {PersistentSignal} from '../../../domain/signals/signals';
import {useSignalFix} from '../useSignalFix';
import {SignalSummary} from './SignalSummary';

interface Props {
  signal: PersistentSignal;
  isFirst: boolean;
  isLast: boolean;
}

/** Props are compared by value, because each recalculation creates new signal objects. */
export const PersistentSignalRow = memo(
  ({signal, isFirst, isLast}: Props): ReactNode => {
    const fix = useSignalFix(signal);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Touchable onPress={fix.onPress}>
          <SignalSummary signal={signal} tone="danger" hasChevron>
            <Text variant="strongLabel" color="brand">
              {fix.label}
            </Text>
          </SignalSummary>
        </Touchable>
      </CardSegment>
    );
  },
  isEqual,
);
