import type {ReactNode} from 'react';
import {
  Sheet,
  SheetContent,
  useCloseOverlay,
} from '../../../components/overlay';
import {Button, Divider, Stack, ValueRow} from '../../../components/ui';
import type {DoneOrder} from '../../../domain/records';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {formatDate, formatTime} from '../../../utils/dateFormat';
import {formatCount, formatInteger} from '../../../utils/numberFormat';
import {ORDER_TYPE_LABELS} from '../../orders/orderLabels';

interface Props {
  figures: ToolFigures;
}

interface SumProps {
  baseLabel: string;
  journalLabel: string;
  journalStrikes: number;
  totalLabel: string;
  totalStrikes: number;
}

function CounterSum({
  baseLabel,
  journalLabel,
  journalStrikes,
  totalLabel,
  totalStrikes,
}: SumProps): ReactNode {
  return (
    <Stack>
      <ValueRow
        label={baseLabel}
        value={formatInteger(totalStrikes - journalStrikes)}
      />
      <ValueRow
        label={journalLabel}
        value={`+ ${formatInteger(journalStrikes)}`}
      />
      <Divider />
      <ValueRow
        label={totalLabel}
        value={formatInteger(totalStrikes)}
        isTotal
      />
    </Stack>
  );
}

function describeRestart({
  type,
  completionDate,
  completedAt,
}: DoneOrder): string {
  return `Restarted by ${ORDER_TYPE_LABELS[type].toLowerCase()}, ${formatDate(completionDate)}, ${formatTime(completedAt)}`;
}

function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'journal entry', 'journal entries');
}

export function CountBreakdownSheet({figures}: Props): ReactNode {
  const closeOverlay = useCloseOverlay();
  const {lastService} = figures;
  return (
    <Sheet
      title="How this is counted"
      footer={
        <Button
          label="Close"
          variant="neutral"
          grow={1}
          onPress={closeOverlay}
        />
      }>
      <SheetContent>
        <Stack gap="xl">
          <CounterSum
            baseLabel={
              lastService
                ? describeRestart(lastService)
                : 'Since service, before this archive'
            }
            journalLabel={
              formatEntryCount(figures.countedEntryCount) +
              (lastService ? ' after it' : '')
            }
            journalStrikes={figures.countedStrikes}
            totalLabel="Strikes since service"
            totalStrikes={figures.sinceServiceStrikes}
          />
          <CounterSum
            baseLabel="Strikes before this archive"
            journalLabel={formatEntryCount(figures.journalEntryCount)}
            journalStrikes={figures.journalStrikes}
            totalLabel="Lifetime strikes"
            totalStrikes={figures.lifetimeStrikes}
          />
        </Stack>
      </SheetContent>
    </Sheet>
  );
}
