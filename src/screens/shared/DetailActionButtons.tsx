import type {ReactNode} from 'react';
import {IconButton} from '../../components/ui';

interface Props {
  /** The user's word for the record, such as "tool". */
  recordName: string;
  onEdit: () => void;
  onOpenMenu: () => void;
}

/** The Edit and More buttons in the header of a detail screen. */
export function DetailActionButtons({
  recordName,
  onEdit,
  onOpenMenu,
}: Props): ReactNode {
  return (
    <>
      <IconButton icon="Pencil" label={`Edit ${recordName}`} onPress={onEdit} />
      <IconButton
        icon="EllipsisVertical"
        label="More actions"
        onPress={onOpenMenu}
      />
    </>
  );
}
