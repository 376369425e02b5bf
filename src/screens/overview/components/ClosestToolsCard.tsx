import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Badge,
  Card,
  DividedStack,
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

/** Renders nothing if no tool is active. */
export function ClosestToolsCard({closestTools}: Props): ReactNode {
  const navigation = useNavigation();
  const [closestFigures, ...nextFigures] = closestTools;
  if (!closestFigures) {
    return null;
  }

  const {tool, serviceStatus} = closestFigures;
  const tone = SERVICE_STATUS_TONES[serviceStatus];
  const openTool = (toolId: string): void =>
    navigation.navigate('ToolDetail', {toolId});

  return (
    <Card
      title="Closest to service"
      accessory={
        <Badge label={SERVICE_STATUS_LABELS[serviceStatus]} tone={tone} />
      }>
      <DividedStack>
        <Touchable onPress={() => openTool(tool.id)}>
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
        {nextFigures.map(figures => (
          <ListRow
            key={figures.tool.id}
            title={figures.tool.number}
            trailing={
              <Text variant="label" color={getDueColor(figures)}>
                {describeDue(figures)}
              </Text>
            }
            onPress={() => openTool(figures.tool.id)}
          />
        ))}
      </DividedStack>
    </Card>
  );
}
