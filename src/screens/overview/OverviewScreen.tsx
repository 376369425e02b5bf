import type {ReactNode} from 'react';
import {Screen, ScrollContent} from '../../components/layout';
import {Icon, Row, Text} from '../../components/ui';
import {useAppSelector} from '../../redux/hooks';
import {selectOverview} from '../../redux/overview/selectors';
import {selectTools} from '../../redux/tools/selectors';
import {FirstToolCard} from '../tools/components/FirstToolCard';
import {AverageHealthCard} from './components/AverageHealthCard';
import {ClosestToolsCard} from './components/ClosestToolsCard';
import {OverviewHeader} from './components/OverviewHeader';
import {OverviewTiles} from './components/OverviewTiles';
import {WeekStrikesCard} from './components/WeekStrikesCard';

export function OverviewScreen(): ReactNode {
  const overview = useAppSelector(selectOverview);
  const hasTools = useAppSelector(state => selectTools(state).length > 0);
  return (
    <Screen header={<OverviewHeader />}>
      {hasTools ? (
        <ScrollContent>
          <AverageHealthCard overview={overview} />
          <OverviewTiles overview={overview} />
          <WeekStrikesCard dailyStrikes={overview.dailyStrikes} />
          <ClosestToolsCard closestTools={overview.closestTools} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <OverviewTiles overview={overview} />
          <FirstToolCard />
          <Row gap="sm" justify="center">
            <Icon name="ShieldCheck" size={16} color="secondary" />
            <Text variant="label">Everything stays on this phone</Text>
          </Row>
        </ScrollContent>
      )}
    </Screen>
  );
}
