import {useState} from 'react';
import {INTEGER_FORMAT, readNumberText} from '../../../components/form';
import {calculateDefaultGoodParts} from '../../../domain/journal/entryRules';
import {useAppSelector} from '../../../redux/hooks';
import {selectToolsById} from '../../../redux/tools/selectors';
import {formatInteger} from '../../../utils/numberFormat';
import type {EntryForm} from './entryFormValues';

interface AutomaticGoodParts {
  isAutomatic: boolean;
  /** To be called after the tool, strikes or scrap has changed. */
  updateValue: () => void;
  /** To be called when the user edits the field. Clearing it makes it automatic again. */
  handleEdit: (text: string) => void;
  /** The automatic value, for a blank field. */
  placeholder: string;
}

/** Keeps good parts at strikes × cavities − scrap until the user types another number. */
export function useAutomaticGoodParts({
  getValues,
  setValue,
}: EntryForm): AutomaticGoodParts {
  const toolsById = useAppSelector(selectToolsById);

  function getDefaultText(): string {
    const tool = toolsById.get(getValues('toolId'));
    const strikes = readNumberText(INTEGER_FORMAT, getValues('strikes'));
    const scrap = readNumberText(INTEGER_FORMAT, getValues('scrap')) ?? 0;
    return tool && strikes !== null
      ? formatInteger(calculateDefaultGoodParts(strikes, scrap, tool))
      : '';
  }

  const [isAutomatic, setIsAutomatic] = useState(
    () => getValues('goodParts') === getDefaultText(),
  );

  return {
    isAutomatic,
    updateValue: () => {
      if (isAutomatic) {
        setValue('goodParts', getDefaultText(), {shouldDirty: true});
      }
    },
    handleEdit: text => setIsAutomatic(text.trim() === ''),
    placeholder: getDefaultText() || '0',
  };
}
