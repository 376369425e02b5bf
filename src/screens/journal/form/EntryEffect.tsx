import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Notice, SwitchRow} from '../../../components/ui';
import type {DoneOrder, JournalEntry} from '../../../domain/records';
import {
  getServiceStatus,
  isCountedSinceService,
  previewSinceServiceStrikes,
} from '../../../domain/tools/counters';
import type {ServiceStatus} from '../../../domain/tools/counters';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {formatDate, formatTime} from '../../../utils/dateFormat';
import {formatChange, formatInteger} from '../../../utils/numberFormat';
import {ORDER_TYPE_LABELS} from '../../orders/orderLabels';
import {SERVICE_STATUS_TONES} from '../../tools/toolLabels';
import {DuplicateEntryNotice} from './DuplicateEntryNotice';
import type {EntryForm} from './entryFormValues';
import {getExpectedCreatedAt, isBeforeServiceOffered} from './serviceTiming';

interface Props {
  control: EntryForm['control'];
  figures: ToolFigures;
  /** 0 while the field is blank or invalid. */
  strikes: number;
  savedEntry?: JournalEntry;
}

function describeService({
  type,
  completionDate,
  completedAt,
}: DoneOrder): string {
  return `${ORDER_TYPE_LABELS[type].toLowerCase()} on ${formatDate(completionDate)}, ${formatTime(completedAt)}`;
}

function describeLimit(
  statusBefore: ServiceStatus,
  statusAfter: ServiceStatus,
): string | undefined {
  switch (statusAfter) {
    case 'withinLimits':
      return undefined;
    case 'approaching':
      return statusBefore === 'withinLimits'
        ? 'This passes the warning limit.'
        : 'The tool is past its warning limit.';
    case 'overdue':
      return statusBefore === 'overdue'
        ? 'The tool is overdue for service.'
        : 'This makes the tool overdue for service.';
  }
}

/** What saving does to the since-service count, and the switch that can change it. */
export function EntryEffect({
  control,
  figures,
  strikes,
  savedEntry,
}: Props): ReactNode {
  const date = useWatch({control, name: 'date'});
  const {field} = useController({control, name: 'isBeforeService'});
  const {tool, lastService, sinceServiceStrikes: strikesBefore} = figures;

  const entry = {
    date,
    strikes,
    isBeforeService: field.value,
    createdAt: getExpectedCreatedAt(savedEntry),
  };
  const strikesAfter = previewSinceServiceStrikes(
    figures,
    entry,
    savedEntry?.toolId === tool.id ? savedEntry : undefined,
  );
  const statusAfter = getServiceStatus(tool, strikesAfter);
  const title =
    strikesAfter === strikesBefore
      ? `Since service stays at ${formatInteger(strikesBefore)}`
      : `Since service: ${formatChange(strikesBefore, strikesAfter)}`;

  const notice =
    lastService && !isCountedSinceService(entry, lastService) ? (
      <Notice
        tone="neutral"
        title={title}
        message={`This entry comes before the ${describeService(lastService)}. It adds to lifetime strikes only.`}
      />
    ) : (
      <Notice
        tone={SERVICE_STATUS_TONES[statusAfter]}
        title={title}
        message={describeLimit(figures.serviceStatus, statusAfter)}
      />
    );

  return (
    <>
      {strikes > 0 && notice}
      {lastService && isBeforeServiceOffered(date, lastService, savedEntry) && (
        <SwitchRow
          label="Ran before the service"
          hint={`Before the ${describeService(lastService)}`}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <DuplicateEntryNotice
        control={control}
        tool={tool}
        savedEntryId={savedEntry?.id}
      />
    </>
  );
}
