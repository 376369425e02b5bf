import type {ReactNode} from 'react';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Row, Stack, Text} from '../../../components/ui';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {formatInteger} from '../../../utils/numberFormat';
import {describeDue, getDueColor, SERVICE_STATUS_TONES} from '../toolLabels';

interface Props {
  figures: ToolFigures;
}

/** The since-service count against the interval, with a mark at the warning limit. */
export function IntervalBar({figures}: Props): ReactNode {
  const {serviceInterval, warningLimit} = figures.tool;
  return (
    <ProgressBar
      ratio={figures.sinceServiceStrikes / serviceInterval}
      markerRatio={warningLimit / serviceInterval}
      tone={SERVICE_STATUS_TONES[figures.serviceStatus]}
    />
  );
}

/** The bar with its count and due estimate below it. */
export function LabelledIntervalBar({figures}: Props): ReactNode {
  return (
    <Stack gap="sm">
      <IntervalBar figures={figures} />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">{`${formatInteger(figures.sinceServiceStrikes)} of ${formatInteger(figures.tool.serviceInterval)}`}</Text>
        <Text
          variant={
            figures.serviceStatus === 'withinLimits' ? 'label' : 'strongLabel'
          }
          color={getDueColor(figures)}>
          {describeDue(figures)}
        </Text>
      </Row>
    </Stack>
  );
}
