import type {ReactNode, Ref} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import type {TextProps} from 'react-native';
import {MAX_FONT_SCALE, typography, useTheme} from '../../theme';
import type {TextVariant} from '../../theme';
import {getForegroundColor} from './foregroundColor';
import type {ForegroundColor} from './foregroundColor';

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  /** Defaults to `secondary` for labels and captions, and otherwise to `primary`. */
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

const SECONDARY_VARIANTS: TextVariant[] = ['label', 'caption', 'smallLabel'];

export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'primary',
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        {color: getForegroundColor(theme, color), textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // In a row, long text wraps instead of pushing its siblings out.
  text: {flexShrink: 1, maxWidth: '100%'},
});
