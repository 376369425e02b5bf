import type {ReactNode} from 'react';
import {Dialog} from '../../../components/overlay';
import {hasPartHistory} from '../../../domain/parts/partActivity';
import type {PartHistory} from '../../../domain/parts/partActivity';
import type {Part} from '../../../domain/records';
import {deletePart} from '../../../redux/parts/commands';
import {formatCount} from '../../../utils/numberFormat';
import {CommandDialog} from '../../shared/CommandDialog';
import {DiscontinuePartDialog} from './DiscontinuePartDialog';

interface Props {
  part: Part;
  history: PartHistory;
}

function describeHistory({orderCount, purchaseCount}: PartHistory): string {
  const counts = [
    orderCount > 0 && formatCount(orderCount, 'order'),
    purchaseCount > 0 && formatCount(purchaseCount, 'purchase'),
  ];
  return `It appears in ${counts.filter(Boolean).join(' and ')}.`;
}

function DeletionRefusedDialog({part, history}: Props): ReactNode {
  const title = 'This part can’t be deleted';
  return part.isDiscontinued ? (
    <Dialog
      icon="Archive"
      tone="warning"
      title={title}
      message={`${describeHistory(history)} It is already discontinued, and its history stays in your costs.`}
      cancelLabel="Keep part"
    />
  ) : (
    <DiscontinuePartDialog
      part={part}
      title={title}
      message={`${describeHistory(history)} Discontinue it to take it out of use and keep its history. You can bring it back.`}
    />
  );
}

/** Confirms the deletion, or refuses it for a part with history. */
export function DeletePartDialog({part, history}: Props): ReactNode {
  if (hasPartHistory(history)) {
    return <DeletionRefusedDialog part={part} history={history} />;
  }
  return (
    <CommandDialog
      icon="Trash2"
      tone="danger"
      title="Delete this part?"
      message={`${part.name} has no orders or purchases. Its record and its stock count are removed for good.`}
      confirmLabel="Delete part"
      cancelLabel="Keep part"
      isDestructive
      command={deletePart(part.id)}
      successToast={{title: 'Part deleted', message: part.name}}
    />
  );
}
