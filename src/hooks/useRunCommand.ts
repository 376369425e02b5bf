import {useCallback, useRef} from 'react';
import {useShowToast} from '../components/overlay';
import type {ToastContent} from '../components/overlay';
import {useAppDispatch} from '../redux/hooks';
import type {Command, CommandResult} from '../redux/types';

/** Resolves with true if the command was saved. */
type RunCommand = (
  command: Command,
  successToast?: ToastContent,
) => Promise<boolean>;

export function createFailureToast(
  result: Exclude<CommandResult, {status: 'saved'}>,
): ToastContent {
  return {
    isError: true,
    title: 'Couldn’t save',
    message:
      result.status === 'invalid'
        ? result.issues[0]?.message
        : 'Nothing was changed. Try again.',
  };
}

/**
 * Returns a function that runs a command and reports its outcome in a toast.
 * It ignores a call while its previous command is pending, so a double tap acts once.
 */
export function useRunCommand(): RunCommand {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isPendingRef = useRef(false);

  return useCallback(
    async (command, successToast) => {
      if (isPendingRef.current) {
        return false;
      }
      isPendingRef.current = true;
      const result = await dispatch(command);
      isPendingRef.current = false;

      const toast =
        result.status === 'saved' ? successToast : createFailureToast(result);
      if (toast) {
        showToast(toast);
      }
      return result.status === 'saved';
    },
    [dispatch, showToast],
  );
}
