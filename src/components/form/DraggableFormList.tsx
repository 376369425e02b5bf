import {useRef} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type {
  DragEndParams,
  DraggableFlatListProps,
} from 'react-native-draggable-flatlist';
import {ReduceMotion} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {useContentPadding} from '../layout';
import type {FormScroll} from './useFormScroll';

interface Props<Item> extends Pick<
  DraggableFlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'initialNumToRender'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
> {
  scroll: FormScroll;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Without it, the drag gesture takes every touch and the form cannot scroll. */
const DRAG_ACTIVATION_DISTANCE = 20;

const DROP_SPRING = {
  // Stiffer than the default, because the new index is reported only once the row is at rest.
  stiffness: 500,
  // The list holds a row's last non-zero offset, so a row that jumped back would stay displaced.
  reduceMotion: ReduceMotion.Never,
};

/** A form's scroll container whose rows can be dragged. The other sections are its header and footer. */
export function DraggableFormList<Item extends {key: string}>({
  scroll,
  onMove,
  ...listProps
}: Props<Item>): ReactNode {
  const padding = useContentPadding();
  const activeIndexRef = useRef<SharedValue<number>>(null);

  function handleDragEnd({from, to}: DragEndParams<Item>): void {
    if (from === to) {
      // The list clears its active index only when the order of its keys changes.
      activeIndexRef.current?.set(-1);
    } else {
      onMove(from, to);
    }
  }

  return (
    <DraggableFlatList
      ref={scroll.setContainer}
      keyExtractor={item => item.key}
      onScrollOffsetChange={scroll.setOffset}
      onAnimValInit={({activeIndexAnim}) => {
        activeIndexRef.current = activeIndexAnim;
      }}
      onDragEnd={handleDragEnd}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      // Scrolling at the edges would carry the row out of its card, across the header or footer.
      autoscrollSpeed={0}
      animationConfig={DROP_SPRING}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.container}
      contentContainerStyle={padding}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
