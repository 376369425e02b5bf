import type {StyleProp, ViewStyle} from 'react-native';
import {createStylesHook, getFieldStyle, sizes, spacing} from '../../theme';

/** Returns the style of the box around an input or a selected value. */
export function useFrameStyle({
  isInvalid = false,
  isFocused = false,
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.frame,
    isFocused && styles.focused,
    isInvalid && styles.invalid,
  ];
}

export const FRAME_PADDING = 14;

const useStyles = createStylesHook(theme => ({
  frame: {
    ...getFieldStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.field,
    paddingHorizontal: FRAME_PADDING,
  },
  focused: {
    backgroundColor: theme.colors.sheet,
    borderColor: theme.tones.brand.fill,
  },
  invalid: {
    backgroundColor: theme.tones.danger.tint,
    borderColor: theme.tones.danger.fill,
  },
}));
