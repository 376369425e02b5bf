import {countDaysBetween} from '../../domain/dates';
import type {LocalDate} from '../../domain/dates';
import type {ServiceHistory} from '../../domain/tools/serviceHistory';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import {formatDayAndMonth} from '../../utils/dateFormat';

export interface Position {
  x: number;
  y: number;
}

interface AxisLabel {
  x: number;
  text: string;
}

interface ServiceHistoryLayout {
  line: Position[];
  resets: Position[];
  today: Position;
  /** The end of the line from `today` towards the interval, or null without an estimate. */
  projection: Position | null;
  intervalY: number;
  warningY: number;
  axisLabels: AxisLabel[];
}

export const BASELINE_Y = 112;
export const AXIS_LABEL_WIDTH = 52;

/** Leaves room for the dots at the edges. */
const PLOT_MARGIN = 7;
const PROJECTED_DAY_COUNT = 12;

/** Keeps the labels that fit, preferring earlier items of `labels`. */
function removeOverlappingLabels(labels: AxisLabel[]): AxisLabel[] {
  const keptLabels: AxisLabel[] = [];
  for (const {x, text} of labels) {
    const visibleX = Math.max(x, AXIS_LABEL_WIDTH / 2 - PLOT_MARGIN);
    if (
      keptLabels.every(
        label => Math.abs(label.x - visibleX) >= AXIS_LABEL_WIDTH,
      )
    ) {
      keptLabels.push({x: visibleX, text});
    }
  }
  return keptLabels;
}

/** Converts `history` to coordinates within a chart of the given `width`. */
export function layOutServiceHistory(
  {range, points, services}: ServiceHistory,
  figures: ToolFigures,
  width: number,
): ServiceHistoryLayout {
  const {tool, sinceServiceStrikes, remainingStrikes, daysToService} = figures;
  const dayWidth =
    width /
    (countDaysBetween(range.startDate, range.endDate) + PROJECTED_DAY_COUNT);
  const maxStrikes = Math.max(
    tool.serviceInterval,
    sinceServiceStrikes,
    ...points.map(point => point.sinceServiceStrikes),
  );
  const getX = (date: LocalDate): number =>
    countDaysBetween(range.startDate, date) * dayWidth;
  const getY = (strikes: number): number =>
    BASELINE_Y - (strikes / maxStrikes) * (BASELINE_Y - PLOT_MARGIN);

  const today = {x: getX(range.endDate), y: getY(sinceServiceStrikes)};
  const projectedDayCount = Math.min(daysToService ?? 0, PROJECTED_DAY_COUNT);
  const resetDates = services.map(service => service.completionDate);

  return {
    line: points.map(point => ({
      x: getX(point.date),
      y: getY(point.sinceServiceStrikes),
    })),
    resets: resetDates.map(date => ({x: getX(date), y: BASELINE_Y})),
    today,
    projection:
      daysToService === null
        ? null
        : {
            x: today.x + projectedDayCount * dayWidth,
            y: getY(
              sinceServiceStrikes +
                (remainingStrikes * projectedDayCount) / daysToService,
            ),
          },
    intervalY: getY(tool.serviceInterval),
    warningY: getY(tool.warningLimit),
    axisLabels: removeOverlappingLabels([
      {x: today.x, text: 'Today'},
      ...[range.startDate, ...resetDates]
        .reverse()
        .map(date => ({x: getX(date), text: formatDayAndMonth(date)})),
    ]),
  };
}
