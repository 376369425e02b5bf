import type {ReactNode} from 'react';
import {Screen, ScrollContent, StackHeader} from '../../components/layout';
import {useAppSelector} from '../../redux/hooks';
import {
  selectOpenSignalCount,
  selectSignals,
} from '../../redux/signals/selectors';
import type {Signals} from '../../redux/signals/selectors';
import {formatCount, formatInteger} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {AllClearCard} from './components/AllClearCard';
import {SignalList} from './components/SignalList';

/** "2 to fix · 3 warnings". */
function describeOpenSignals(signals: Signals): string {
  const persistentCount = signals.persistentSignals.length;
  const warningCount = signals.unacknowledgedWarnings.length;
  return joinDetails(
    persistentCount > 0 && `${formatInteger(persistentCount)} to fix`,
    warningCount > 0 && formatCount(warningCount, 'warning'),
  );
}

export function SignalsScreen(): ReactNode {
  const signals = useAppSelector(selectSignals);
  const hasOpenSignals = useAppSelector(selectOpenSignalCount) > 0;
  const subtitle = hasOpenSignals
    ? describeOpenSignals(signals)
    : 'Nothing open';
  return (
    <Screen header={<StackHeader title="Signals" subtitle={subtitle} />}>
      {hasOpenSignals || signals.acknowledgedWarnings.length > 0 ? (
        <SignalList signals={signals} />
      ) : (
        <ScrollContent>
          <AllClearCard />
        </ScrollContent>
      )}
    </Screen>
  );
}
