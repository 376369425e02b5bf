import type {ReactNode} from 'react';
import {CenteredScreen} from '../../components/layout';
import {Dialog, useOpenOverlay, useShowToast} from '../../components/overlay';
import {Button, MessageCard} from '../../components/ui';
import type {LoadFailureReason} from '../../storage/loadError';

interface Props {
  reason: LoadFailureReason;
  onRetry: () => void;
  onErase: () => Promise<void>;
}

const CAUSES: Record<LoadFailureReason, string> = {
  unreadable: 'The phone could not read it just now.',
  damaged: 'Part of it is missing or damaged on this phone.',
  newerVersion:
    'It was saved by a newer version of Strikebook. Update the app to open it.',
  migrationFailed:
    'It could not be converted for this version of Strikebook. Keep the app installed and check for an update.',
};

export function LoadFailureScreen({
  reason,
  onRetry,
  onErase,
}: Props): ReactNode {
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();

  function eraseArchive(): void {
    onErase().catch(() =>
      showToast({
        isError: true,
        title: 'Couldn’t erase',
        message: 'Nothing was changed. Try again.',
      }),
    );
  }

  function confirmErase(): void {
    openOverlay(
      <Dialog
        icon="Trash2"
        tone="danger"
        title="Erase the damaged archive?"
        message="Every tool, journal entry, order and part on this phone is deleted, the undamaged ones too. This can’t be undone."
        confirmButton={{
          label: 'Erase everything',
          variant: 'destructive',
          onPress: eraseArchive,
        }}
        cancelLabel="Keep archive"
      />,
    );
  }

  return (
    <CenteredScreen>
      <MessageCard
        icon="Database"
        title="Your archive didn’t open"
        message={`${CAUSES[reason]} Nothing has been changed or erased.`}>
        <Button label="Try again" icon="RotateCcw" onPress={onRetry} />
        {reason === 'damaged' && (
          <Button
            label="Erase and start over"
            variant="destructiveSecondary"
            isCompact
            onPress={confirmErase}
          />
        )}
      </MessageCard>
    </CenteredScreen>
  );
}
