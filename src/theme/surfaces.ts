import type {ViewStyle} from 'react-native';
import {radii, sizes} from './metrics';
import type {Theme} from './themes';

/** The translucent surface of cards, header buttons and chips. */
export function getGlassStyle({colors, shadows}: Theme): ViewStyle {
  // `boxShadow` is drawn outside the view only; `elevation` would show through the fill.
  return {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    boxShadow: shadows.card,
  };
}

/** The surface of inputs and choice buttons. */
export function getFieldStyle({colors}: Theme): ViewStyle {
  return {
    backgroundColor: colors.field,
    borderColor: colors.fieldBorder,
    borderWidth: 1,
    borderRadius: radii.field,
  };
}

export const contentWidthStyle: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
};
