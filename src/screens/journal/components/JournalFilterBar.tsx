import type {ReactNode} from 'react';
import {PickerSheet, useOpenOverlay} from '../../../components/overlay';
import type {PickerOption} from '../../../components/overlay';
import {Chip, ChipBar} from '../../../components/ui';
import type {JournalFilter} from '../../../domain/journal/journalList';
import {SHIFTS} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectJournalMonths} from '../../../redux/journal/selectors';
import {selectToolsByNumber} from '../../../redux/tools/suggestionSelectors';
import {formatMonth} from '../../../utils/dateFormat';
import {formatCount} from '../../../utils/numberFormat';
import {createToolOption} from '../../tools/components/ToolPickerSheet';

interface Props {
  filter: JournalFilter;
  onChange: (filter: JournalFilter) => void;
  hasToolFilter?: boolean;
}

interface FilterChipProps<Value> {
  title: string;
  /** The label while the filter is off. */
  anyLabel: string;
  value: Value | null;
  valueLabel: string | null | undefined;
  listOptions: () => PickerOption<Value>[];
  onSelect: (value: Value | null) => void;
  searchPlaceholder?: string;
}

function FilterChip<Value extends string>({
  anyLabel,
  value,
  valueLabel,
  listOptions,
  ...pickerProps
}: FilterChipProps<Value>): ReactNode {
  const openOverlay = useOpenOverlay();
  const openPicker = (): void =>
    openOverlay(
      <PickerSheet
        options={[{value: null, label: anyLabel}, ...listOptions()]}
        selectedValue={value}
        {...pickerProps}
      />,
    );
  return (
    <Chip
      kind="menu"
      label={valueLabel ?? anyLabel}
      isSelected={value !== null}
      onPress={openPicker}
    />
  );
}

export function JournalFilterBar({
  filter,
  onChange,
  hasToolFilter = true,
}: Props): ReactNode {
  const tools = useAppSelector(selectToolsByNumber);
  const months = useAppSelector(selectJournalMonths);
  return (
    <ChipBar>
      {hasToolFilter && (
        <FilterChip
          title="Tool"
          anyLabel="All tools"
          searchPlaceholder="Search number, line or customer"
          value={filter.toolId}
          valueLabel={tools.find(tool => tool.id === filter.toolId)?.number}
          listOptions={() => tools.map(createToolOption)}
          onSelect={toolId => onChange({...filter, toolId})}
        />
      )}
      <FilterChip
        title="Shift"
        anyLabel="All shifts"
        value={filter.shift}
        valueLabel={filter.shift && `Shift ${filter.shift}`}
        listOptions={() =>
          SHIFTS.map(shift => ({value: shift, label: `Shift ${shift}`}))
        }
        onSelect={shift => onChange({...filter, shift})}
      />
      <FilterChip
        title="Month"
        anyLabel="Any month"
        value={filter.month}
        valueLabel={filter.month && formatMonth(filter.month, 'shortWithYear')}
        listOptions={() =>
          months.map(({month, strikes}) => ({
            value: month,
            label: formatMonth(month, 'longWithYear'),
            detail: formatCount(strikes, 'strike'),
          }))
        }
        onSelect={month => onChange({...filter, month})}
      />
    </ChipBar>
  );
}
