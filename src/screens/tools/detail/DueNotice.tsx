import type {ReactNode} from 'react';
import {Notice} from '../../../components/ui';
import {addDays} from '../../../domain/dates';
import type {LocalDate} from '../../../domain/dates';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {isActiveTool} from '../../../domain/tools/toolRules';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {formatLongDate} from '../../../utils/dateFormat';
import {formatCount} from '../../../utils/numberFormat';
import {SERVICE_STATUS_TONES} from '../toolLabels';

interface Props {
  figures: ToolFigures;
}

const MAX_DATED_DAY_COUNT = 365;

function describeEstimate(
  {tool, daysToService}: ToolFigures,
  today: LocalDate,
): string {
  if (daysToService === null) {
    return tool.status === 'operating'
      ? 'A due date appears once it has strikes in the last 30 days.'
      : 'It has no due date while it is not in operation.';
  }
  const time =
    daysToService > MAX_DATED_DAY_COUNT
      ? 'in more than a year'
      : `around ${formatLongDate(addDays(today, daysToService), today)}`;
  return `At its recent pace, service is due ${time}.`;
}

export function DueNotice({figures}: Props): ReactNode {
  const today = useCurrentDate();
  const {tool, remainingStrikes, serviceStatus} = figures;

  if (!isActiveTool(tool)) {
    return (
      <Notice
        isInline
        tone="neutral"
        icon="Archive"
        title="This tool is scrapped."
        message="It takes no new strikes or orders. Its history and costs are kept."
      />
    );
  }
  if (serviceStatus === 'overdue') {
    const message =
      remainingStrikes === 0
        ? 'It has reached its interval.'
        : `It is ${formatCount(-remainingStrikes, 'strike')} over its interval.`;
    return (
      <Notice
        isInline
        tone="danger"
        title="Service is overdue."
        message={message}
      />
    );
  }
  return (
    <Notice
      isInline
      tone={SERVICE_STATUS_TONES[serviceStatus]}
      title={`${formatCount(remainingStrikes, 'strike')} left.`}
      message={describeEstimate(figures, today)}
    />
  );
}
