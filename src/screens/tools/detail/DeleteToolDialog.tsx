import type {ReactNode} from 'react';
import {Dialog} from '../../../components/overlay';
import {hasToolHistory} from '../../../domain/tools/toolFigures';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {isActiveTool} from '../../../domain/tools/toolRules';
import {deleteTool} from '../../../redux/tools/commands';
import {formatCount} from '../../../utils/numberFormat';
import {CommandDialog} from '../../shared/CommandDialog';
import {ScrapToolDialog} from './ScrapToolDialog';

interface Props {
  figures: ToolFigures;
}

function describeHistory({journalEntryCount, orderCount}: ToolFigures): string {
  const counts = [
    journalEntryCount > 0 &&
      formatCount(journalEntryCount, 'journal entry', 'journal entries'),
    orderCount > 0 && formatCount(orderCount, 'order'),
  ];
  return `It has ${counts.filter(Boolean).join(' and ')}.`;
}

/** Confirms the deletion, or refuses it for a tool with history. */
export function DeleteToolDialog({figures}: Props): ReactNode {
  const {tool} = figures;
  if (!hasToolHistory(figures)) {
    return (
      <CommandDialog
        icon="Trash2"
        tone="danger"
        title={`Delete ${tool.number}?`}
        message="It has no journal entries or orders. Its record is removed for good."
        confirmLabel="Delete tool"
        cancelLabel="Keep tool"
        isDestructive
        command={deleteTool(tool.id)}
        successToast={{title: 'Tool deleted', message: tool.number}}
      />
    );
  }

  const title = `${tool.number} can’t be deleted`;
  return isActiveTool(tool) ? (
    <ScrapToolDialog
      tool={tool}
      title={title}
      message={`${describeHistory(figures)} Mark it as scrapped to take it out of use and keep its history.`}
    />
  ) : (
    <Dialog
      icon="Archive"
      tone="warning"
      title={title}
      message={`${describeHistory(figures)} It is already scrapped, and its history stays in your totals.`}
      cancelLabel="Keep tool"
    />
  );
}
