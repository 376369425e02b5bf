import type {ReactNode} from 'react';
import {Card, StatGrid} from '../../../components/ui';
import type {Part} from '../../../domain/records';

interface Props {
  part: Part;
}

/** Shows in full the texts that the screen's header truncates. */
export function PartFieldsCard({part}: Props): ReactNode {
  return (
    <Card>
      <StatGrid columnCount={1} stats={[{label: 'Name', value: part.name}]} />
      <StatGrid
        columnCount={2}
        stats={[
          {label: 'Article number', value: part.articleNo},
          {label: 'Location', value: part.location},
        ]}
      />
    </Card>
  );
}
