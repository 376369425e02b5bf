import type {ReactNode} from 'react';
import {Card, StatGrid} from '../../../components/ui';
import type {Tool} from '../../../domain/records';
import {formatDate} from '../../../utils/dateFormat';

interface Props {
  tool: Tool;
}

export function ToolFieldsCard({tool}: Props): ReactNode {
  return (
    <Card title="Tool record">
      <StatGrid
        columnCount={2}
        stats={[
          {label: 'Press line', value: tool.pressLine},
          {label: 'Customer', value: tool.customer},
          {label: 'Location', value: tool.location},
          {label: 'Cavities', value: String(tool.cavities)},
          {label: 'Steel grade', value: tool.steel},
          {
            label: 'Commissioned',
            value: tool.commissionedOn ? formatDate(tool.commissionedOn) : '',
          },
        ]}
      />
    </Card>
  );
}
