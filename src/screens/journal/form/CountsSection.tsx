import {useEffect, useEffectEvent} from 'react';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {
  FieldRow,
  INTEGER_FORMAT,
  NumberField,
  readNumberText,
  SelectButton,
} from '../../../components/form';
import {useOpenOverlay} from '../../../components/overlay';
import {Card} from '../../../components/ui';
import {calculateMaxPartCount} from '../../../domain/journal/entryRules';
import {calculateScrapPct} from '../../../domain/journal/scrap';
import type {JournalEntry} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectToolFigures} from '../../../redux/tools/figureSelectors';
import {formatCount, formatDecimal} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {ToolPickerSheet} from '../../tools/components/ToolPickerSheet';
import {EntryEffect} from './EntryEffect';
import type {EntryForm} from './entryFormValues';
import {useAutomaticGoodParts} from './useAutomaticGoodParts';

interface Props {
  form: EntryForm;
  savedEntry?: JournalEntry;
}

function readCount(text: string): number {
  return readNumberText(INTEGER_FORMAT, text) ?? 0;
}

export function CountsSection({form, savedEntry}: Props): ReactNode {
  const {control} = form;
  const openOverlay = useOpenOverlay();
  const automaticGoodParts = useAutomaticGoodParts(form);
  const {field: toolField, fieldState: toolState} = useController({
    control,
    name: 'toolId',
  });
  const figures = useAppSelector(state =>
    selectToolFigures(state, toolField.value),
  );
  const tool = figures?.tool;
  const [strikesText, goodPartsText, scrapText] = useWatch({
    control,
    name: ['strikes', 'goodParts', 'scrap'],
  });
  const strikes = readCount(strikesText);
  const goodParts = readCount(goodPartsText || automaticGoodParts.placeholder);
  const scrap = readCount(scrapText);

  function handleToolSelect(toolId: string): void {
    toolField.onChange(toolId);
    automaticGoodParts.updateValue();
    form.setFocus('strikes');
  }

  function openToolPicker(): void {
    openOverlay(
      <ToolPickerSheet
        selectedToolId={toolField.value}
        onSelect={handleToolSelect}
      />,
    );
  }

  const askForMissingTool = useEffectEvent(() => {
    if (!tool) {
      openToolPicker();
    }
  });
  useEffect(() => askForMissingTool(), []);

  return (
    <Card>
      <SelectButton
        label="Tool"
        value={tool?.number ?? null}
        placeholder="Choose a tool"
        detail={
          tool &&
          joinDetails(
            tool.pressLine,
            formatCount(tool.cavities, 'cavity', 'cavities'),
          )
        }
        error={toolState.error?.message}
        onPress={openToolPicker}
      />
      <NumberField
        control={control}
        name="strikes"
        label="Strikes"
        variant="figure"
        autoFocus={!savedEntry && tool !== undefined}
        suffix={
          tool && strikes > 0
            ? `up to ${formatCount(calculateMaxPartCount(strikes, tool), 'part')}`
            : undefined
        }
        onChangeText={automaticGoodParts.updateValue}
      />
      <FieldRow control={control} names={['goodParts', 'scrap']}>
        <NumberField
          control={control}
          name="goodParts"
          label="Good parts"
          placeholder={automaticGoodParts.placeholder}
          suffix={automaticGoodParts.isAutomatic ? 'auto' : undefined}
          onChangeText={automaticGoodParts.handleEdit}
        />
        <NumberField
          control={control}
          name="scrap"
          label="Scrap"
          placeholder="0"
          suffix={
            scrap > 0
              ? `${formatDecimal(calculateScrapPct({goodParts, scrap}))}%`
              : undefined
          }
          onChangeText={automaticGoodParts.updateValue}
        />
      </FieldRow>
      {figures && (
        <EntryEffect
          control={control}
          figures={figures}
          strikes={strikes}
          savedEntry={savedEntry}
        />
      )}
    </Card>
  );
}
