import type {ReactNode} from 'react';
import {
  DeletedRecordScreen,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../components/layout';
import {Button} from '../../components/ui';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import {isActiveTool} from '../../domain/tools/toolRules';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectToolFigures} from '../../redux/tools/figureSelectors';
import {DetailActionButtons} from '../shared/DetailActionButtons';
import {CounterCard} from './detail/CounterCard';
import {DueNotice} from './detail/DueNotice';
import {HealthCard} from './detail/HealthCard';
import {PartsUsedCard} from './detail/PartsUsedCard';
import {RecentEntriesCard} from './detail/RecentEntriesCard';
import {RecentOrdersCard} from './detail/RecentOrdersCard';
import {ServiceHistoryCard} from './detail/ServiceHistoryCard';
import {ToolFieldsCard} from './detail/ToolFieldsCard';
import {useToolActions} from './detail/useToolActions';
import {describeTool} from './toolLabels';

function ToolDetail({figures}: {figures: ToolFigures}): ReactNode {
  const {tool} = figures;
  const actions = useToolActions(figures);
  return (
    <Screen
      header={
        <StackHeader title={tool.number} subtitle={describeTool(tool)}>
          <DetailActionButtons
            recordName="tool"
            onEdit={actions.editTool}
            onOpenMenu={actions.openMenu}
          />
        </StackHeader>
      }
      footer={
        isActiveTool(tool) ? (
          <>
            <Button
              label="New order"
              icon="Wrench"
              variant="secondary"
              grow={1}
              onPress={actions.planOrder}
            />
            <Button
              label="Log strikes"
              icon="Plus"
              grow={1}
              onPress={actions.logStrikes}
            />
          </>
        ) : (
          <Button
            label="Change status"
            icon="ArchiveRestore"
            variant="secondary"
            grow={1}
            onPress={actions.pickStatus}
          />
        )
      }>
      <ScrollContent>
        <CounterCard figures={figures} onStatusPress={actions.pickStatus} />
        <DueNotice figures={figures} />
        <HealthCard figures={figures} />
        <ServiceHistoryCard figures={figures} />
        <ToolFieldsCard tool={tool} />
        <RecentEntriesCard
          toolId={tool.id}
          entryCount={figures.journalEntryCount}
        />
        <RecentOrdersCard toolId={tool.id} />
        <PartsUsedCard toolId={tool.id} />
      </ScrollContent>
    </Screen>
  );
}

export function ToolDetailScreen({
  route,
}: StackScreenProps<'ToolDetail'>): ReactNode {
  const figures = useAppSelector(state =>
    selectToolFigures(state, route.params.toolId),
  );
  return figures ? (
    <ToolDetail key={figures.tool.id} figures={figures} />
  ) : (
    <DeletedRecordScreen />
  );
}
