import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {FlatListProps} from 'react-native';
import {sizes, spacing} from '../../theme';
import {useContentPadding} from './ScrollContent';

interface Props<Item> extends FlatListProps<Item> {
  /** False if the items are `CardSegment`s, which touch. */
  hasGaps?: boolean;
}

/** In screen heights: the visible one, and two on either side. */
const MOUNTED_WINDOW_SIZE = 5;

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** The virtualised content of a list screen. Its last row scrolls clear of the floating button. */
export function List<Item>({
  hasGaps = true,
  ...listProps
}: Props<Item>): ReactNode {
  const padding = useContentPadding(sizes.floatingButton + spacing.lg);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      windowSize={MOUNTED_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ItemSeparatorComponent={hasGaps ? ItemGap : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: {height: spacing.md},
});
