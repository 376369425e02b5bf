import type {ReactNode} from 'react';
import {Card, IconTile, ListRow} from '../../../components/ui';
import {AllClearCard} from './AllClearCard';
import type {WarningFilter} from './WarningsHeader';

interface Props {
  filter: WarningFilter;
  hasPersistentSignals: boolean;
}

/** The empty state of the warning list. */
export function NoWarningsCard({
  filter,
  hasPersistentSignals,
}: Props): ReactNode {
  if (filter === 'acknowledged') {
    return (
      <Card>
        <ListRow
          title="Nothing acknowledged"
          subtitle="A warning you acknowledge stays here for as long as it applies."
          leading={<IconTile icon="ListChecks" tone="neutral" />}
        />
      </Card>
    );
  }
  return hasPersistentSignals ? (
    <Card>
      <ListRow
        title="No open warnings"
        subtitle="Only the list above needs you."
        leading={<IconTile icon="CircleCheck" tone="success" />}
      />
    </Card>
  ) : (
    <AllClearCard />
  );
}
