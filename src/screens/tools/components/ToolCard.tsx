import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {Badge, Card, IconTile, ListRow, Text} from '../../../components/ui';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {isActiveTool} from '../../../domain/tools/toolRules';
import {formatCount} from '../../../utils/numberFormat';
import {describeTool, TOOL_STATUS_BADGES} from '../toolLabels';
import {HealthRing} from './HealthRing';
import {LabelledIntervalBar} from './IntervalBar';

interface Props {
  figures: ToolFigures;
}

export const ToolCard = memo(({figures}: Props): ReactNode => {
  const navigation = useNavigation();
  const {tool, health, lifetimeStrikes} = figures;
  const isActive = isActiveTool(tool);
  return (
    <Card onPress={() => navigation.navigate('ToolDetail', {toolId: tool.id})}>
      <ListRow
        title={tool.number}
        titleVariant="heading"
        subtitle={describeTool(tool)}
        leading={
          isActive ? (
            <HealthRing score={health.score} />
          ) : (
            <IconTile icon="Archive" tone="neutral" />
          )
        }
        trailing={<Badge {...TOOL_STATUS_BADGES[tool.status]} />}
      />
      {isActive ? (
        <LabelledIntervalBar figures={figures} />
      ) : (
        <Text variant="label">{`Retired after ${formatCount(lifetimeStrikes, 'strike')}`}</Text>
      )}
    </Card>
  );
});
