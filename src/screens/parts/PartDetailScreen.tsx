import type {ReactNode} from 'react';
import {
  DeletedRecordScreen,
  Screen,
  StackHeader,
} from '../../components/layout';
import {Button} from '../../components/ui';
import type {Part} from '../../domain/records';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectPart, selectPartHistory} from '../../redux/parts/selectors';
import {DetailActionButtons} from '../shared/DetailActionButtons';
import {PartDetailList} from './detail/PartDetailList';
import {usePartActions} from './detail/usePartActions';
import {describePart} from './partLabels';

function PartDetail({part}: {part: Part}): ReactNode {
  const history = useAppSelector(state => selectPartHistory(state, part.id));
  const actions = usePartActions(part, history);
  return (
    <Screen
      header={
        <StackHeader title={part.name} subtitle={describePart(part)}>
          <DetailActionButtons
            recordName="part"
            onEdit={actions.editPart}
            onOpenMenu={actions.openMenu}
          />
        </StackHeader>
      }
      footer={
        part.isDiscontinued ? (
          <Button
            label="Bring back"
            icon="ArchiveRestore"
            variant="secondary"
            grow={1}
            onPress={actions.reactivatePart}
          />
        ) : (
          <Button
            label="Restock"
            icon="PackagePlus"
            grow={1}
            onPress={actions.restockPart}
          />
        )
      }>
      <PartDetailList part={part} movements={history.movements} />
    </Screen>
  );
}

export function PartDetailScreen({
  route,
}: StackScreenProps<'PartDetail'>): ReactNode {
  const part = useAppSelector(state => selectPart(state, route.params.partId));
  return part ? (
    <PartDetail key={part.id} part={part} />
  ) : (
    <DeletedRecordScreen />
  );
}
