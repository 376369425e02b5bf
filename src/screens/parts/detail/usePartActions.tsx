import {useNavigation} from '@react-navigation/native';
import {MenuSheet, useOpenOverlay} from '../../../components/overlay';
import type {MenuAction} from '../../../components/overlay';
import type {PartHistory} from '../../../domain/parts/partActivity';
import type {Part} from '../../../domain/records';
import {useRunCommand} from '../../../hooks/useRunCommand';
import {updatePart} from '../../../redux/parts/commands';
import {RestockSheet} from '../components/RestockSheet';
import {DeletePartDialog} from './DeletePartDialog';
import {DiscontinuePartDialog} from './DiscontinuePartDialog';

type PartActions = Record<
  'editPart' | 'restockPart' | 'reactivatePart' | 'openMenu',
  () => void
>;

export function usePartActions(part: Part, history: PartHistory): PartActions {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const runCommand = useRunCommand();

  function reactivatePart(): void {
    runCommand(updatePart(part.id, {isDiscontinued: false}), {
      title: 'Part back in use',
      message: part.name,
    });
  }

  const reactivateAction: MenuAction = {
    label: 'Bring back',
    hint: 'Offer it for orders and restocking again',
    icon: 'ArchiveRestore',
    onPress: reactivatePart,
  };
  const discontinueAction: MenuAction = {
    label: 'Discontinue',
    hint: 'Out of use, history kept',
    icon: 'Archive',
    onPress: () =>
      openOverlay(
        <DiscontinuePartDialog
          part={part}
          title="Discontinue this part?"
          message="It raises no stock signals and is not offered for new orders or restocking. Orders that already use it work as before, and you can bring it back."
        />,
      ),
  };
  const deleteAction: MenuAction = {
    label: 'Delete',
    hint: 'Only a part without history',
    icon: 'Trash2',
    isDestructive: true,
    onPress: () =>
      openOverlay(<DeletePartDialog part={part} history={history} />),
  };
  const menuActions = [
    part.isDiscontinued ? reactivateAction : discontinueAction,
    deleteAction,
  ];

  return {
    reactivatePart,
    editPart: () => navigation.navigate('PartForm', {partId: part.id}),
    restockPart: () => openOverlay(<RestockSheet partId={part.id} />),
    openMenu: () =>
      openOverlay(<MenuSheet title={part.name} actions={menuActions} />),
  };
}
