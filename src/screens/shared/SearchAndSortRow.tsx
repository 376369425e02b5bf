import type {ReactNode} from 'react';
import {PickerSheet, useOpenOverlay} from '../../components/overlay';
import type {PickerOption} from '../../components/overlay';
import {IconButton, Row, SearchInput} from '../../components/ui';

interface Props<Sort> {
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  sortOptions: readonly PickerOption<Sort>[];
  sort: Sort;
  onSortChange: (sort: Sort) => void;
}

export function SearchAndSortRow<Sort extends string>({
  placeholder,
  query,
  onQueryChange,
  sortOptions,
  sort,
  onSortChange,
}: Props<Sort>): ReactNode {
  const openOverlay = useOpenOverlay();
  return (
    <Row gap="sm">
      <SearchInput
        placeholder={placeholder}
        value={query}
        onChangeText={onQueryChange}
      />
      <IconButton
        icon="ArrowUpDown"
        label="Sort"
        onPress={() =>
          openOverlay(
            <PickerSheet
              title="Sort by"
              options={sortOptions}
              selectedValue={sort}
              onSelect={onSortChange}
            />,
          )
        }
      />
    </Row>
  );
}
