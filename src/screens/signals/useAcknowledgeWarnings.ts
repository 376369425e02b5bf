import {useCallback} from 'react';
import type {ToastContent} from '../../components/overlay';
import type {Warning} from '../../domain/signals/signals';
import {useRunCommand} from '../../hooks/useRunCommand';
import {acknowledgeWarning} from '../../redux/signals/commands';
import {formatCount} from '../../utils/numberFormat';
import {getSignalTitle} from './signalLabels';

export type AcknowledgeWarnings = (warnings: readonly Warning[]) => void;

function createSuccessToast(warnings: readonly Warning[]): ToastContent {
  const [firstWarning] = warnings;
  return firstWarning && warnings.length === 1
    ? {title: 'Warning acknowledged', message: getSignalTitle(firstWarning)}
    : {title: `${formatCount(warnings.length, 'warning')} acknowledged`};
}

/** Returns a stable function that acknowledges warnings in one change. */
export function useAcknowledgeWarnings(): AcknowledgeWarnings {
  const runCommand = useRunCommand();
  return useCallback(
    warnings => {
      const keys = warnings.map(({key}) => key);
      runCommand(acknowledgeWarning(keys), createSuccessToast(warnings));
    },
    [runCommand],
  );
}
