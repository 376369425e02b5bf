import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {ScrollViewProps, ViewStyle} from 'react-native';
import {radii, spacing} from '../../theme';
import {useBottomPadding} from './useBottomPadding';

interface Props extends Pick<ScrollViewProps, 'children' | 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/** Returns the padding of scrolling content. Its end clears a bottom bar or the home indicator. */
export function useContentPadding(extraBottomPadding: number = 0): ViewStyle {
  const bottomPadding = Math.max(useBottomPadding(), radii.footer);
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: bottomPadding + spacing.lg + extraBottomPadding,
  };
}

/** The scrolling column of cards on a detail screen or form. */
export function ScrollContent(scrollViewProps: Props): ReactNode {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={[padding, styles.content]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
