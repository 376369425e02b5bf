import throttle from 'lodash/throttle';
import {useMemo} from 'react';
import type {ToastContent} from '../../components/overlay';
import type {Warning} from '../../domain/signals/signals';
import {useRunCommand} from '../../hooks/useRunCommand';
import {acknowledgeWarning} from '../../redux/signals/commands';
import {formatCount} from '../../utils/numberFormat';
import {getSignalTitle} from './signalLabels';

export type AcknowledgeWarnings = (warnings: readonly Warning[]) => void;

const DOUBLE_TAP_TIMEOUT_MS = 300;

function createSuccessToast(warnings: readonly Warning[]): ToastContent {
  const [firstWarning] = warnings;
  return firstWarning && warnings.length === 1
    ? {title: 'Warning acknowledged', message: getSignalTitle(firstWarning)}
    : {title: `${formatCount(warnings.length, 'warning')} acknowledged`};
}

/**
 * Returns a stable function that acknowledges warnings in one change. All rows
 * share it, and it is throttled: once a card is removed, the next card's button
 * moves under the finger and would receive the second tap of a double tap.
 */
export function useAcknowledgeWarnings(): AcknowledgeWarnings {
  const runCommand = useRunCommand();
  return useMemo(() => {
    const acknowledgeWarnings: AcknowledgeWarnings = warnings => {
      const keys = warnings.map(({key}) => key);
      runCommand(acknowledgeWarning(keys), createSuccessToast(warnings));
    };
    return throttle(acknowledgeWarnings, DOUBLE_TAP_TIMEOUT_MS, {
      trailing: false,
    });
  }, [runCommand]);
}
