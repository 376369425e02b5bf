import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import type {ListRenderItemInfo} from 'react-native';
import {List, SectionHeading} from '../../../components/layout';
import type {Signal} from '../../../domain/signals/signals';
import type {Signals} from '../../../redux/signals/selectors';
import {useAcknowledgeWarnings} from '../useAcknowledgeWarnings';
import {NoWarningsCard} from './NoWarningsCard';
import {PersistentSignalRow} from './PersistentSignalRow';
import {WarningCard} from './WarningCard';
import {WarningsHeader} from './WarningsHeader';
import type {WarningFilter} from './WarningsHeader';

interface Props {
  signals: Signals;
}

const WARNINGS_HEADER = {type: 'header', key: 'warningsHeader'} as const;

type ListItem = Signal | typeof WARNINGS_HEADER;

/** The persistent signals and the warnings, as the two sections of one virtualised list. */
export function SignalList({signals}: Props): ReactNode {
  const acknowledgeWarnings = useAcknowledgeWarnings();
  const [filter, setFilter] = useState<WarningFilter>('open');
  const {persistentSignals, acknowledgedAtByKey} = signals;
  const hasPersistentSignals = persistentSignals.length > 0;
  const warnings =
    filter === 'open'
      ? signals.unacknowledgedWarnings
      : signals.acknowledgedWarnings;

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ListItem>): ReactElement {
    switch (item.type) {
      case 'overdue':
      case 'emptyStock':
      case 'budgetBurst':
        return (
          <PersistentSignalRow
            signal={item}
            isFirst={index === 0}
            isLast={index === persistentSignals.length - 1}
          />
        );
      case 'header':
        return (
          <WarningsHeader
            signals={signals}
            filter={filter}
            onFilterChange={setFilter}
            onAcknowledge={acknowledgeWarnings}
          />
        );
      default:
        return (
          <WarningCard
            warning={item}
            acknowledgedAt={acknowledgedAtByKey.get(item.key)}
            onAcknowledge={acknowledgeWarnings}
          />
        );
    }
  }

  return (
    <List
      data={[...persistentSignals, WARNINGS_HEADER, ...warnings]}
      renderItem={renderItem}
      hasGaps={false}
      ListHeaderComponent={
        hasPersistentSignals ? (
          <SectionHeading
            title="To fix"
            caption="Stay until fixed"
            gaps="below"
          />
        ) : null
      }
      ListFooterComponent={
        warnings.length === 0 ? (
          <NoWarningsCard
            filter={filter}
            hasPersistentSignals={hasPersistentSignals}
          />
        ) : null
      }
    />
  );
}
