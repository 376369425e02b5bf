import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Button,
  HighlightCard,
  ListRow,
  Row,
  Stack,
  Touchable,
} from '../../../components/ui';
import type {Overview} from '../../../domain/overview';
import {getHealthRating} from '../../../domain/tools/health';
import {formatCount} from '../../../utils/numberFormat';
import {HealthRing} from '../../tools/components/HealthRing';

interface Props {
  overview: Overview;
}

function describeHealth({averageHealthScore, activeToolCount}: Overview): {
  title: string;
  subtitle: string;
} {
  return averageHealthScore === null
    ? {title: 'No active tools', subtitle: 'Every tool is scrapped'}
    : {
        title: `Tool health is ${getHealthRating(averageHealthScore)}`,
        subtitle: `Average of ${formatCount(activeToolCount, 'active tool')}`,
      };
}

export function AverageHealthCard({overview}: Props): ReactNode {
  const navigation = useNavigation();
  const hasActiveTool = overview.activeToolCount > 0;
  const openTools = (): void => navigation.navigate('Tabs', {screen: 'Tools'});
  const mainAction = hasActiveTool
    ? {
        label: 'Log strikes',
        onPress: () => navigation.navigate('EntryForm', {}),
      }
    : {label: 'Add tool', onPress: () => navigation.navigate('ToolForm', {})};

  return (
    <HighlightCard isRetired={!hasActiveTool}>
      <Row>
        <Touchable onPress={openTools}>
          <HealthRing score={overview.averageHealthScore} isLarge />
        </Touchable>
        <Stack gap="sm" fill>
          <ListRow
            {...describeHealth(overview)}
            titleVariant="heading"
            onPress={openTools}
          />
          <Row>
            <Button {...mainAction} icon="Plus" variant="secondary" isCompact />
          </Row>
        </Stack>
      </Row>
    </HighlightCard>
  );
}
