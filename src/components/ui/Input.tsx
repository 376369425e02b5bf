import type {ReactNode, Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';
import {MAX_FONT_SCALE, sizes, typography, useTheme} from '../../theme';
import type {TextVariant} from '../../theme';

export interface InputProps extends Omit<
  TextInputProps,
  'style' | 'textAlign'
> {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  align?: 'center';
}

/** An unframed text input that fills its row. */
export function Input({
  variant = 'input',
  align,
  ...inputProps
}: InputProps): ReactNode {
  const {colors} = useTheme();
  // A line height moves the text of a single-line input off centre on iOS.
  const {fontFamily, fontSize} = typography[variant];
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      style={[
        styles.input,
        {fontFamily, fontSize, color: colors.text, textAlign: align},
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    width: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
  },
});
