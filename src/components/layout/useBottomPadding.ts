import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';

/** Returns the padding that keeps a bar or sheet clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
}
