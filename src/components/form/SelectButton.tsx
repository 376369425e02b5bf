import type {ReactNode} from 'react';
import {Icon, Stack, Text, Touchable} from '../ui';
import type {IconName} from '../ui';
import {Field} from './Field';
import {useFrameStyle} from './useFrameStyle';

interface Props {
  label: string;
  isRequired?: boolean;
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder?: string;
  /** Secondary text after the value. */
  detail?: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function SelectButton({
  value,
  placeholder = 'Choose',
  detail,
  icon = 'ChevronDown',
  onPress,
  ...fieldProps
}: Props): ReactNode {
  const frameStyle = useFrameStyle({isInvalid: Boolean(fieldProps.error)});
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={frameStyle}>
        <Stack fill>
          <Text
            variant="input"
            color={value === null ? 'secondary' : 'primary'}
            numberOfLines={1}>
            {value ?? placeholder}
            {detail ? <Text variant="label">{` · ${detail}`}</Text> : null}
          </Text>
        </Stack>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </Field>
  );
}
