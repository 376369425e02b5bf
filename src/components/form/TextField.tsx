import {useEffect, useEffectEvent, useRef, useState} from 'react';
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
import {useFocusNextInput} from './useFocusNextInput';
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
  /** Converts the form's value to the text shown while focused, until the user types. */
  getEditableText?: (text: string) => string;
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
  getEditableText,
  normalizeText = trimText,
  onChangeText,
  selectTextOnFocus = false,
  returnKeyType = 'next',
  ...inputProps
}: TextFieldProps<Values, Fields>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const {activeFieldRef, setActiveFieldRef} =
    useRequiredContext(FormViewportContext);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFrameStyle({isInvalid: fieldState.invalid, isFocused});
  const [typedText, setTypedText] = useState<string>();
  const focusNextInput = useFocusNextInput(inputRef);
  const hasNext = returnKeyType === 'next';
  const visibleText: string =
    getEditableText && isFocused && field.value !== typedText
      ? getEditableText(field.value)
      : field.value;

  // The native `selectTextOnFocus` acts before the editable text is shown, ignores
  // `autoFocus` on iOS, and on Android selects again when a suffix resizes the input.
  const selectAllText = useEffectEvent(() =>
    inputRef.current?.setSelection(0, visibleText.length),
  );
  useEffect(() => {
    if (isFocused && selectTextOnFocus) {
      selectAllText();
    }
  }, [isFocused, selectTextOnFocus]);

  function changeText(text: string): void {
    setTypedText(text);
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleFocus(): void {
    setIsFocused(true);
    setTypedText(undefined);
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
          value={visibleText}
          onChangeText={changeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          returnKeyType={returnKeyType}
          submitBehavior={hasNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={hasNext ? focusNextInput : undefined}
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
  suffix: {maxWidth: '48%'},
});
