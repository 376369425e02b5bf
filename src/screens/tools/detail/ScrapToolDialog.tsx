import {useState} from 'react';
import type {ReactNode} from 'react';
import type {Tool} from '../../../domain/records';
import {updateTool} from '../../../redux/tools/commands';
import {CommandDialog} from '../../shared/CommandDialog';
import {CancelOrdersSwitch} from '../components/CancelOrdersSwitch';

interface Props {
  tool: Tool;
  title: string;
  message: string;
}

export function ScrapToolDialog({tool, title, message}: Props): ReactNode {
  const [shouldCancelOpenOrders, setShouldCancelOpenOrders] = useState(true);
  return (
    <CommandDialog
      icon="Archive"
      tone="warning"
      title={title}
      message={message}
      confirmLabel="Mark as scrapped"
      cancelLabel="Keep tool"
      isDestructive
      command={updateTool(
        tool.id,
        {status: 'scrapped'},
        {shouldCancelOpenOrders},
      )}
      successToast={{title: 'Tool scrapped', message: tool.number}}>
      <CancelOrdersSwitch
        toolId={tool.id}
        value={shouldCancelOpenOrders}
        onChange={setShouldCancelOpenOrders}
      />
    </CommandDialog>
  );
}
