import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {ScrollViewProps} from 'react-native';
import {spacing} from '../../theme';

interface Props extends Pick<ScrollViewProps, 'children' | 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/** The body of a sheet. It scrolls once the sheet has reached its full height. */
export function SheetContent(scrollViewProps: Props): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
