import type {ReactNode} from 'react';
import {PickerSheet} from '../../../components/overlay';
import type {PickerOption} from '../../../components/overlay';
import type {Tool} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectAssignableTools} from '../../../redux/tools/suggestionSelectors';
import {describeTool, TOOL_STATUS_BADGES} from '../toolLabels';

interface Props {
  selectedToolId: string;
  onSelect: (toolId: string) => void;
}

export function createToolOption(tool: Tool): PickerOption<string> {
  return {
    value: tool.id,
    label: tool.number,
    detail: describeTool(tool),
    badge:
      tool.status === 'operating' ? undefined : TOOL_STATUS_BADGES[tool.status],
  };
}

/** Offers the tools that are not scrapped, recently logged ones first. */
export function ToolPickerSheet({selectedToolId, onSelect}: Props): ReactNode {
  const tools = useAppSelector(selectAssignableTools);
  return (
    <PickerSheet
      title="Choose a tool"
      searchPlaceholder="Search number, line or customer"
      options={tools.map(createToolOption)}
      selectedValue={selectedToolId}
      onSelect={onSelect}
    />
  );
}
