import type {ReactNode} from 'react';
import {Dialog, useCloseOverlay} from '../../components/overlay';
import type {DialogProps, ToastContent} from '../../components/overlay';
import {useRunCommand} from '../../hooks/useRunCommand';
import type {Command} from '../../redux/types';

interface Props extends Omit<DialogProps, 'confirmButton'> {
  confirmLabel: string;
  isDestructive?: boolean;
  command: Command;
  successToast: ToastContent;
  onSaved?: () => void;
}

/** Confirms one command. It closes once the command is saved, and stays open if that fails. */
export function CommandDialog({
  confirmLabel,
  isDestructive = false,
  command,
  successToast,
  onSaved,
  ...dialogProps
}: Props): ReactNode {
  const runCommand = useRunCommand();
  const closeOverlay = useCloseOverlay();

  async function confirmCommand(): Promise<void> {
    if (await runCommand(command, successToast)) {
      closeOverlay();
      onSaved?.();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        onPress: confirmCommand,
      }}
    />
  );
}
