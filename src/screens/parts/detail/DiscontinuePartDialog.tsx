import type {ReactNode} from 'react';
import type {Part} from '../../../domain/records';
import {updatePart} from '../../../redux/parts/commands';
import {CommandDialog} from '../../shared/CommandDialog';

interface Props {
  part: Part;
  title: string;
  message: string;
}

export function DiscontinuePartDialog({
  part,
  title,
  message,
}: Props): ReactNode {
  return (
    <CommandDialog
      icon="Archive"
      tone="warning"
      title={title}
      message={message}
      confirmLabel="Discontinue part"
      cancelLabel="Keep part"
      command={updatePart(part.id, {isDiscontinued: true})}
      successToast={{title: 'Part discontinued', message: part.name}}
    />
  );
}
