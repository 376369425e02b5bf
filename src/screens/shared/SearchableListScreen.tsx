import {useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {EmptyTabScreen, List, Screen, TabHeader} from '../../components/layout';
import {PickerSheet, useOpenOverlay} from '../../components/overlay';
import {
  CountFilter,
  FloatingButton,
  IconButton,
  Row,
  SearchInput,
} from '../../components/ui';
import {createSearchMatcher} from '../../utils/text';
import {NoMatchCard} from './NoMatchCard';

interface ListFilter<Item> {
  label: string;
  matchesItem: (item: Item) => boolean;
}

interface ListSort<Item> {
  label: string;
  detail: string;
  compareItems: (left: Item, right: Item) => number;
}

/** How one kind of record is searched, filtered and sorted. */
export interface ListDefinition<Item> {
  /** The user's word for one item, such as "tool". */
  recordName: string;
  /** Completes "Search …". */
  searchFieldNames: string;
  getSearchTexts: (item: Item) => string[];
  getKey: (item: Item) => string;
  /** They follow the "All" chip. */
  filters: ListFilter<Item>[];
  /** The first is the default. */
  sorts: [ListSort<Item>, ...ListSort<Item>[]];
}

interface Props<Item> {
  title: string;
  definition: ListDefinition<Item>;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Shown while `items` is empty. */
  emptyState: ReactNode;
  onAdd: () => void;
}

const ALL_ITEMS: ListFilter<unknown> = {label: 'All', matchesItem: () => true};

/** A tab that lists records, with search, filter chips, a sort menu and an add button. */
export function SearchableListScreen<Item>({
  title,
  definition,
  items,
  renderItem,
  emptyState,
  onAdd,
}: Props<Item>): ReactNode {
  const {recordName, searchFieldNames, getSearchTexts, getKey, sorts} =
    definition;
  const filters = [ALL_ITEMS, ...definition.filters];
  const openOverlay = useOpenOverlay();
  const [query, setQuery] = useState('');
  const [filterLabel, setFilterLabel] = useState(ALL_ITEMS.label);
  const [sortLabel, setSortLabel] = useState(sorts[0].label);

  const filter = filters.find(({label}) => label === filterLabel) ?? ALL_ITEMS;
  const sort = sorts.find(({label}) => label === sortLabel) ?? sorts[0];
  const sortedItems = useMemo(
    () => [...items].sort(sort.compareItems),
    [items, sort],
  );
  const matchesQuery = createSearchMatcher(query);
  const matches = sortedItems.filter(item =>
    matchesQuery(...getSearchTexts(item)),
  );

  if (items.length === 0) {
    return <EmptyTabScreen title={title}>{emptyState}</EmptyTabScreen>;
  }

  function pickSort(): void {
    const options = sorts.map(({label, detail}) => ({
      value: label,
      label,
      detail,
    }));
    openOverlay(
      <PickerSheet
        title="Sort by"
        options={options}
        selectedValue={sortLabel}
        onSelect={setSortLabel}
      />,
    );
  }

  function clearFilters(): void {
    setQuery('');
    setFilterLabel(ALL_ITEMS.label);
  }

  const filterOptions = filters.map(({label, matchesItem}) => ({
    value: label,
    label,
    count: matches.filter(matchesItem).length,
  }));
  const failedSearch =
    matches.length === 0 ? {query, fieldNames: searchFieldNames} : undefined;

  return (
    <Screen
      header={
        <>
          <TabHeader title={title} />
          <Row gap="sm">
            <SearchInput
              placeholder={`Search ${searchFieldNames}`}
              value={query}
              onChangeText={setQuery}
            />
            <IconButton icon="ArrowUpDown" label="Sort" onPress={pickSort} />
          </Row>
          <CountFilter
            options={filterOptions}
            value={filterLabel}
            onChange={setFilterLabel}
          />
        </>
      }>
      <List
        key={`${filterLabel}:${sortLabel}`}
        data={matches.filter(filter.matchesItem)}
        keyExtractor={getKey}
        renderItem={({item}) => renderItem(item)}
        ListEmptyComponent={
          <NoMatchCard
            recordName={recordName}
            search={failedSearch}
            onClear={clearFilters}
          />
        }
      />
      <FloatingButton label={`Add ${recordName}`} onPress={onAdd} />
    </Screen>
  );
}
