import type {ReactNode} from 'react';
import {Button, MessageCard} from '../../components/ui';

interface Props {
  /** The user's word for one row, such as "tool". */
  recordName: string;
  /** The query, and what it searches: "number or customer". Omitted if only a filter is at fault. */
  search?: {query: string; fieldNames: string};
  onClear: () => void;
}

export function NoMatchCard({recordName, search, onClear}: Props): ReactNode {
  const message = search
    ? `Nothing has “${search.query.trim()}” in its ${search.fieldNames}.`
    : 'Nothing fits the filters you have set.';
  return (
    <MessageCard
      icon="Search"
      title={`No ${recordName} matches`}
      message={message}>
      <Button
        label={search ? 'Clear search' : 'Clear filters'}
        variant="secondary"
        onPress={onClear}
      />
    </MessageCard>
  );
}
