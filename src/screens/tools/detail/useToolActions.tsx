import {useNavigation} from '@react-navigation/native';
import {
  MenuSheet,
  PickerSheet,
  useOpenOverlay,
} from '../../../components/overlay';
import type {MenuAction, PickerOption} from '../../../components/overlay';
import {TOOL_STATUSES} from '../../../domain/records';
import type {ToolStatus} from '../../../domain/records';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {useRunCommand} from '../../../hooks/useRunCommand';
import {updateTool} from '../../../redux/tools/commands';
import {TOOL_STATUS_BADGES} from '../toolLabels';
import {DeleteToolDialog} from './DeleteToolDialog';
import {ScrapToolDialog} from './ScrapToolDialog';

type ToolActions = Record<
  'editTool' | 'logStrikes' | 'planOrder' | 'pickStatus' | 'openMenu',
  () => void
>;

const STATUS_DETAILS: Record<ToolStatus, string> = {
  operating: 'On a press, or ready for one',
  service: 'In the tool room for work',
  idle: 'In storage, with no run planned',
  scrapped: 'Out of use, history kept',
};

const STATUS_OPTIONS = TOOL_STATUSES.map(
  (status): PickerOption<ToolStatus> => ({
    value: status,
    label: TOOL_STATUS_BADGES[status].label,
    detail: STATUS_DETAILS[status],
  }),
);

export function useToolActions(figures: ToolFigures): ToolActions {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const runCommand = useRunCommand();
  const {tool} = figures;
  const toolId = tool.id;

  function changeStatus(status: ToolStatus): void {
    if (status === tool.status) {
      return;
    }
    if (status === 'scrapped') {
      openOverlay(
        <ScrapToolDialog
          tool={tool}
          title={`Scrap ${tool.number}?`}
          message="It takes no new strikes or orders and raises no signals. Its history and costs stay, and you can bring it back."
        />,
      );
    } else {
      runCommand(updateTool(toolId, {status}), {
        title: 'Status changed',
        message: `${tool.number} is ${TOOL_STATUS_BADGES[status].label.toLowerCase()}`,
      });
    }
  }

  function pickStatus(): void {
    openOverlay(
      <PickerSheet
        title="Change status"
        options={STATUS_OPTIONS}
        selectedValue={tool.status}
        onSelect={changeStatus}
      />,
    );
  }

  const menuActions: MenuAction[] = [
    {
      label: 'Change status',
      hint: TOOL_STATUS_BADGES[tool.status].label,
      icon: 'RefreshCw',
      onPress: pickStatus,
    },
    {
      label: 'Duplicate',
      hint: 'A new tool with the same details and limits',
      icon: 'Copy',
      onPress: () => navigation.navigate('ToolForm', {duplicateOfId: toolId}),
    },
    {
      label: 'Delete',
      hint: 'Only a tool without history',
      icon: 'Trash2',
      isDestructive: true,
      onPress: () => openOverlay(<DeleteToolDialog figures={figures} />),
    },
  ];

  return {
    pickStatus,
    editTool: () => navigation.navigate('ToolForm', {toolId}),
    logStrikes: () => navigation.navigate('EntryForm', {toolId}),
    planOrder: () => navigation.navigate('OrderForm', {toolId}),
    openMenu: () =>
      openOverlay(<MenuSheet title={tool.number} actions={menuActions} />),
  };
}
