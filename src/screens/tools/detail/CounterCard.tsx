import type {ReactNode} from 'react';
import {
  Badge,
  Divider,
  HighlightCard,
  HighlightFigure,
  Row,
  Stack,
  StatGrid,
  Text,
  Touchable,
} from '../../../components/ui';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {isActiveTool} from '../../../domain/tools/toolRules';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';
import {IntervalBar} from '../components/IntervalBar';
import {TOOL_STATUS_BADGES} from '../toolLabels';

interface Props {
  figures: ToolFigures;
  onStatusPress: () => void;
}

export function CounterCard({figures, onStatusPress}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const {tool, lastService} = figures;
  const statusBadge = TOOL_STATUS_BADGES[tool.status];
  return (
    <HighlightCard isRetired={!isActiveTool(tool)}>
      <HighlightFigure
        label="Strikes since service"
        value={formatInteger(figures.sinceServiceStrikes)}
        accessory={
          <Touchable
            aria-label={`Status: ${statusBadge.label}`}
            onPress={onStatusPress}>
            <Badge {...statusBadge} hasChevron />
          </Touchable>
        }
      />
      <Stack gap="sm">
        {isActiveTool(tool) && <IntervalBar figures={figures} />}
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="label">{`Warning at ${formatInteger(tool.warningLimit)}`}</Text>
          <Text variant="label">{`Interval ${formatInteger(tool.serviceInterval)}`}</Text>
        </Row>
      </Stack>
      <Divider />
      <StatGrid
        stats={[
          {
            label: 'Lifetime strikes',
            value: formatInteger(figures.lifetimeStrikes),
          },
          {
            label: 'Last service',
            value: lastService
              ? formatDate(lastService.completionDate)
              : 'None yet',
          },
          {label: 'Cost to date', value: formatMoney(figures.costToDateCents)},
        ]}
      />
    </HighlightCard>
  );
}
