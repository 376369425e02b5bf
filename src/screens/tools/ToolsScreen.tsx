import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {List, Screen, ScrollContent, TabHeader} from '../../components/layout';
import type {PickerOption} from '../../components/overlay';
import {CountFilter, FloatingButton} from '../../components/ui';
import {TOOL_STATUSES} from '../../domain/records';
import {useAppSelector} from '../../redux/hooks';
import {selectAllToolFigures} from '../../redux/tools/figureSelectors';
import {NoMatchCard} from '../shared/NoMatchCard';
import {SearchAndSortRow} from '../shared/SearchAndSortRow';
import {FirstToolCard} from './components/FirstToolCard';
import {ToolCard} from './components/ToolCard';
import {filterTools, searchTools, sortTools} from './toolFiltering';
import type {ToolFilter, ToolSort} from './toolFiltering';
import {TOOL_STATUS_BADGES} from './toolLabels';

const SORT_OPTIONS: PickerOption<ToolSort>[] = [
  {value: 'urgency', label: 'Urgency', detail: 'Fewest strikes left first'},
  {value: 'number', label: 'Number', detail: 'A to Z'},
  {value: 'health', label: 'Health', detail: 'Lowest score first'},
];

const FILTERS: ToolFilter[] = ['all', ...TOOL_STATUSES];

export function ToolsScreen(): ReactNode {
  const navigation = useNavigation();
  const allFigures = useAppSelector(selectAllToolFigures);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ToolFilter>('all');
  const [sort, setSort] = useState<ToolSort>('urgency');
  const sortedFigures = useMemo(
    () => sortTools(allFigures, sort),
    [allFigures, sort],
  );
  const matches = searchTools(sortedFigures, query);

  if (allFigures.length === 0) {
    return (
      <Screen header={<TabHeader title="Tools" />}>
        <ScrollContent>
          <FirstToolCard />
        </ScrollContent>
      </Screen>
    );
  }

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  const filterOptions = FILTERS.map(value => ({
    value,
    label: value === 'all' ? 'All' : TOOL_STATUS_BADGES[value].label,
    count: filterTools(matches, value).length,
  }));

  return (
    <Screen
      header={
        <>
          <TabHeader title="Tools" />
          <SearchAndSortRow
            placeholder="Search number or customer"
            query={query}
            onQueryChange={setQuery}
            sortOptions={SORT_OPTIONS}
            sort={sort}
            onSortChange={setSort}
          />
          <CountFilter
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      }>
      <List
        key={`${filter}:${sort}`}
        data={filterTools(matches, filter)}
        keyExtractor={({tool}) => tool.id}
        renderItem={({item}) => <ToolCard figures={item} />}
        ListEmptyComponent={
          <NoMatchCard
            recordName="tool"
            search={
              matches.length === 0
                ? {query, fieldNames: 'number or customer'}
                : undefined
            }
            onClear={clearFilters}
          />
        }
      />
      <FloatingButton
        label="Add tool"
        onPress={() => navigation.navigate('ToolForm', {})}
      />
    </Screen>
  );
}
