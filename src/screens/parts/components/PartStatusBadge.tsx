import type {ReactNode} from 'react';
import {Badge} from '../../../components/ui';
import {getPartStatus} from '../../../domain/parts/partStatus';
import type {Part} from '../../../domain/records';
import {PART_STATUS_BADGES} from '../partLabels';

interface Props {
  part: Part;
}

export function PartStatusBadge({part}: Props): ReactNode {
  const status = getPartStatus(part);
  return status === 'sufficient' ? null : (
    <Badge {...PART_STATUS_BADGES[status]} />
  );
}
