import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Badge, Card, Divider, ListRow, StatGrid} from '../../../components/ui';
import type {Order} from '../../../domain/records';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {isActiveTool} from '../../../domain/tools/toolRules';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';
import {HealthRing} from '../../tools/components/HealthRing';
import {TOOL_STATUS_BADGES} from '../../tools/toolLabels';
import {describeDowntime, ORDER_STATE_BADGES} from '../orderLabels';

interface Props {
  order: Order;
  figures: ToolFigures;
}

export function SummaryCard({order, figures}: Props): ReactNode {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const {tool, health, sinceServiceStrikes} = figures;
  const isActive = isActiveTool(tool);
  return (
    <Card>
      <ListRow
        title={tool.number}
        titleVariant="heading"
        subtitle={
          isActive
            ? `${formatInteger(sinceServiceStrikes)} since service`
            : TOOL_STATUS_BADGES[tool.status].label
        }
        leading={<HealthRing score={isActive ? health.score : null} />}
        trailing={<Badge {...ORDER_STATE_BADGES[order.state]} />}
        onPress={() => navigation.navigate('ToolDetail', {toolId: tool.id})}
      />
      <Divider />
      <StatGrid
        stats={[
          {label: 'Planned', value: formatRelativeDate(order.plannedOn, today)},
          {label: 'Technician', value: order.technician},
          {label: 'Downtime', value: describeDowntime(order)},
        ]}
      />
    </Card>
  );
}
