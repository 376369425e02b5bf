import {useRef, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import type {ListRenderItemInfo} from 'react-native';
import {List, SectionHeading} from '../../../components/layout';
import type {OpenRowRef} from '../../../components/ui';
import type {
  JournalFilter,
  JournalListItem,
} from '../../../domain/journal/journalList';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useAppSelector} from '../../../redux/hooks';
import {selectJournalItems} from '../../../redux/journal/listSelectors';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {formatCount} from '../../../utils/numberFormat';
import {JournalRow} from './JournalRow';

interface Props {
  filter: JournalFilter;
  emptyState: ReactElement;
}

const PAGE_ITEM_COUNT = 50;

function PagedJournalList({filter, emptyState}: Props): ReactNode {
  const today = useCurrentDate();
  const [minItemCount, setMinItemCount] = useState(PAGE_ITEM_COUNT);
  const items = useAppSelector(state =>
    selectJournalItems(state, filter, minItemCount),
  );
  const openRowRef: OpenRowRef = useRef(null);

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<JournalListItem>): ReactElement {
    return item.type === 'day' ? (
      <SectionHeading
        title={formatRelativeDate(item.date, today)}
        caption={formatCount(item.strikes, 'strike')}
        gaps={index === 0 ? 'below' : 'aboveAndBelow'}
      />
    ) : (
      <JournalRow
        entry={item.entry}
        isFirst={item.isFirst}
        isLast={item.isLast}
        openRowRef={openRowRef}
      />
    );
  }

  return (
    <List
      data={items}
      renderItem={renderItem}
      hasGaps={false}
      initialNumToRender={14}
      onEndReached={() => setMinItemCount(items.length + PAGE_ITEM_COUNT)}
      ListEmptyComponent={emptyState}
    />
  );
}

/** The entries that match `filter`, grouped by day. A new filter starts again at the top. */
export function JournalList(props: Props): ReactNode {
  return <PagedJournalList key={JSON.stringify(props.filter)} {...props} />;
}
