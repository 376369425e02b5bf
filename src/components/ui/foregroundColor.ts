import type {Theme, Tone} from '../../theme';

/** `onFill` is for text on a solid button. */
export type ForegroundColor = Tone | 'primary' | 'secondary' | 'onFill';

export function getForegroundColor(
  {colors, tones}: Theme,
  color: ForegroundColor,
): string {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'onFill':
      return colors.onFill;
    default:
      return tones[color].text;
  }
}
