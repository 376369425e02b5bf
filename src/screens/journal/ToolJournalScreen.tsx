import {useState} from 'react';
import type {ReactNode} from 'react';
import {
  DeletedRecordScreen,
  Screen,
  StackHeader,
} from '../../components/layout';
import {FloatingButton} from '../../components/ui';
import type {JournalFilter} from '../../domain/journal/journalList';
import {isActiveTool} from '../../domain/tools/toolRules';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectToolFigures} from '../../redux/tools/figureSelectors';
import {formatCount} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {NoMatchCard} from '../shared/NoMatchCard';
import {JournalFilterBar} from './components/JournalFilterBar';
import {JournalList} from './components/JournalList';

export function ToolJournalScreen({
  navigation,
  route,
}: StackScreenProps<'ToolJournal'>): ReactNode {
  const {toolId} = route.params;
  const figures = useAppSelector(state => selectToolFigures(state, toolId));
  const toolFilter: JournalFilter = {toolId, shift: null, month: null};
  const [filter, setFilter] = useState(toolFilter);

  if (!figures || figures.journalEntryCount === 0) {
    return <DeletedRecordScreen />;
  }
  return (
    <Screen
      header={
        <>
          <StackHeader
            title="Journal"
            subtitle={joinDetails(
              figures.tool.number,
              formatCount(figures.journalEntryCount, 'entry', 'entries'),
            )}
          />
          <JournalFilterBar
            filter={filter}
            onChange={setFilter}
            hasToolFilter={false}
          />
        </>
      }>
      <JournalList
        filter={filter}
        emptyState={
          <NoMatchCard
            recordName="entry"
            onClear={() => setFilter(toolFilter)}
          />
        }
      />
      {isActiveTool(figures.tool) && (
        <FloatingButton
          label="Log strikes"
          isLabelVisible
          onPress={() => navigation.navigate('EntryForm', {toolId})}
        />
      )}
    </Screen>
  );
}
