import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {List, Screen, ScrollContent, TabHeader} from '../../components/layout';
import type {PickerOption} from '../../components/overlay';
import {
  Button,
  CountFilter,
  FloatingButton,
  MessageCard,
} from '../../components/ui';
import {useAppSelector} from '../../redux/hooks';
import {selectParts} from '../../redux/parts/selectors';
import {NoMatchCard} from '../shared/NoMatchCard';
import {SearchAndSortRow} from '../shared/SearchAndSortRow';
import {PartCard} from './components/PartCard';
import {filterParts, searchParts, sortParts} from './partFiltering';
import type {PartFilter, PartSort} from './partFiltering';
import {PART_STATUS_BADGES} from './partLabels';

const SORT_OPTIONS: PickerOption<PartSort>[] = [
  {value: 'urgency', label: 'Urgency', detail: 'Out of stock first, then low'},
  {value: 'name', label: 'Name', detail: 'A to Z'},
  {value: 'stock', label: 'Stock', detail: 'Fewest pieces first'},
  {value: 'location', label: 'Location', detail: 'Shelf by shelf'},
];

const FILTERS: PartFilter[] = ['all', 'empty', 'low', 'discontinued'];

export function PartsScreen(): ReactNode {
  const navigation = useNavigation();
  const parts = useAppSelector(selectParts);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PartFilter>('all');
  const [sort, setSort] = useState<PartSort>('urgency');
  const sortedParts = useMemo(() => sortParts(parts, sort), [parts, sort]);
  const matches = searchParts(sortedParts, query);
  const openPartForm = (): void => navigation.navigate('PartForm', {});

  if (parts.length === 0) {
    return (
      <Screen header={<TabHeader title="Parts" />}>
        <ScrollContent>
          <MessageCard
            icon="Package"
            title="No spare parts yet"
            message="Add the punches, springs and guides that you keep. Orders then draw them from stock, and you are told when to reorder.">
            <Button label="Add first part" icon="Plus" onPress={openPartForm} />
          </MessageCard>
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
    label: value === 'all' ? 'All' : PART_STATUS_BADGES[value].label,
    count: filterParts(matches, value).length,
  }));

  return (
    <Screen
      header={
        <>
          <TabHeader title="Parts" />
          <SearchAndSortRow
            placeholder="Search name or article number"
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
        data={filterParts(matches, filter)}
        renderItem={({item}) => <PartCard part={item} />}
        ListEmptyComponent={
          <NoMatchCard
            recordName="part"
            search={
              matches.length === 0
                ? {query, fieldNames: 'name or article number'}
                : undefined
            }
            onClear={clearFilters}
          />
        }
      />
      <FloatingButton label="Add part" onPress={openPartForm} />
    </Screen>
  );
}
