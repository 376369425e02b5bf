import {useEffect, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {TextInput} from 'react-native';
import {Input, Text} from '../ui';
import type {InputProps} from '../ui';
import {useRequiredContext} from '../useRequiredContext';
import {Field} from './Field';
import type {FieldProps} from './fieldProps';
import {FormViewportContext} from './formViewportContext';
import {SuggestionChips} from './SuggestionChips';
import {useFrameStyle} from './useFrameStyle';

export interface TextFieldProps<Values extends FieldValues, Fields>
  extends
    FieldProps<Values, Fields, string>,
    Omit<InputProps, 'ref' | 'value' | 'onFocus' | 'onBlur'> {
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A unit or short note after the text. */
  suffix?: string;
  /** `FrameButton`s at the ends of the frame. */
  leading?: ReactNode;
  trailing?: ReactNode;
  suggestions?: readonly string[];
  /** Rewrites the text when the input loses the focus. */
  normalizeText?: (text: string) => string;
}

function trimText(text: string): string {
  return text.trim();
}

/** The return key moves to the next input; with `returnKeyType="done"` it closes the keyboard. */
export function TextField<Values extends FieldValues, Fields>({
  control,
  name,
  label,
  isRequired,
  isLabelHidden = false,
  hint,
  suffix,
  leading,
  trailing,
  suggestions,
  normalizeText = trimText,
  onChangeText,
  selectTextOnFocus = false,
  returnKeyType = 'next',
  ...inputProps
}: TextFieldProps<Values, Fields>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const {inputRefs, activeFieldRef, setActiveFieldRef} =
    useRequiredContext(FormViewportContext);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFrameStyle({isInvalid: fieldState.invalid, isFocused});

  useEffect(() => {
    inputRefs.add(inputRef);
    return () => {
      inputRefs.delete(inputRef);
    };
  }, [inputRefs]);

  function changeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleFocus(): void {
    setIsFocused(true);
    setActiveFieldRef(fieldRef);
  }

  function handleBlur(): void {
    setIsFocused(false);
    const text = normalizeText(field.value);
    if (text !== field.value) {
      field.onChange(text);
    }
    // A field that is left blank shows its error only on Save.
    if (text !== '') {
      field.onBlur();
    }
  }

  function focusNextInput(): void {
    const orderedRefs = [...inputRefs];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (returnKeyType === 'next' && nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  }

  return (
    <Field
      viewRef={fieldRef}
      label={isLabelHidden ? undefined : label}
      isRequired={isRequired}
      hint={hint}
      error={fieldState.error?.message}>
      <View style={frameStyle}>
        {leading}
        <Input
          ref={input => {
            inputRef.current = input;
            field.ref(input);
          }}
          aria-label={label}
          value={field.value}
          onChangeText={changeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          // If this stayed true, Android would select the first typed digit when a suffix resizes the input.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          returnKeyType={returnKeyType}
          submitBehavior="submit"
          onSubmitEditing={focusNextInput}
          {...inputProps}
        />
        {suffix ? (
          <Text
            variant="label"
            align="right"
            numberOfLines={3}
            style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
      {suggestions && activeFieldRef === fieldRef && (
        <SuggestionChips
          suggestions={suggestions}
          text={field.value}
          onSelect={changeText}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  suffix: {maxWidth: '44%'},
});
