import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Badge,
  Card,
  Divider,
  IconTile,
  ListRow,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import type {ServiceStatus} from '../../../domain/tools/counters';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {LabelledIntervalBar} from '../../tools/components/IntervalBar';
import {
  describeDue,
  describeTool,
  getDueColor,
  SERVICE_STATUS_TONES,
} from '../../tools/toolLabels';

interface Props {
  /** The closest to its limit first. */
  closestTools: readonly ToolFigures[];
}

const SERVICE_STATUS_LABELS: Record<ServiceStatus, string> = {
  withinLimits: 'Within limits',
  approaching: 'Due soon',
  overdue: 'Overdue',
};

function NextToolRow({figures}: {figures: ToolFigures}): ReactNode {
  const navigation = useNavigation();
  const {id: toolId, number} = figures.tool;
  return (
    <>
      <Divider />
      <ListRow
        title={number}
        trailing={
          <Text variant="label" color={getDueColor(figures)}>
            {describeDue(figures)}
          </Text>
        }
        onPress={() => navigation.navigate('ToolDetail', {toolId})}
      />
    </>
  );
}

/** Renders nothing if no tool is active. */
export function ClosestToolsCard({closestTools}: Props): ReactNode {
  const navigation = useNavigation();
  const [closestFigures, ...nextFigures] = closestTools;
  if (!closestFigures) {
    return null;
  }

  const {tool, serviceStatus} = closestFigures;
  const tone = SERVICE_STATUS_TONES[serviceStatus];
  return (
    <Card
      title="Closest to service"
      accessory={
        <Badge label={SERVICE_STATUS_LABELS[serviceStatus]} tone={tone} />
      }>
      <Touchable
        onPress={() => navigation.navigate('ToolDetail', {toolId: tool.id})}>
        <Stack>
          <ListRow
            title={tool.number}
            subtitle={describeTool(tool)}
            leading={<IconTile icon="Anvil" tone={tone} />}
            hasChevron
          />
          <LabelledIntervalBar figures={closestFigures} />
        </Stack>
      </Touchable>
      {nextFigures.length > 0 && (
        <Stack gap="xs">
          {nextFigures.map(figures => (
            <NextToolRow key={figures.tool.id} figures={figures} />
          ))}
        </Stack>
      )}
    </Card>
  );
}
