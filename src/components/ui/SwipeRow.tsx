import {useRef, useState} from 'react';
import type {ReactNode, RefObject} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {createStylesHook, spacing} from '../../theme';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Shared by the rows of one list, so that opening a row closes the previous one. */
export type OpenRowRef = RefObject<RefObject<SwipeableMethods | null> | null>;

interface Props {
  accessibilityLabel: string;
  actions: readonly SwipeAction[];
  openRowRef: OpenRowRef;
  onPress: () => void;
  children: ReactNode;
}

interface ActionTrayProps {
  width: number;
  translation: SharedValue<number>;
  children: ReactNode;
}

const ACTION_WIDTH = 72;

/** Slides in beside the row, because a translucent row would show buttons that lay beneath it. */
function ActionTray({
  width,
  translation,
  children,
}: ActionTrayProps): ReactNode {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: width + translation.get()}],
  }));
  return (
    <View style={{width}}>
      <Animated.View style={[styles.tray, slideStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** A row that reveals `actions` on a swipe to the left, and offers them to screen readers. */
export function SwipeRow({
  accessibilityLabel,
  actions,
  openRowRef,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function revealActions(): void {
    if (openRowRef.current !== rowRef) {
      openRowRef.current?.current?.close();
      openRowRef.current = rowRef;
    }
    setIsRevealed(true);
  }

  function renderAction({
    label,
    icon,
    isDestructive,
    onPress: runAction,
  }: SwipeAction): ReactNode {
    const handlePress = (): void => {
      // A destructive action unmounts the row, and closing would then update a dropped gesture.
      if (!isDestructive) {
        rowRef.current?.close();
      }
      runAction();
    };
    return (
      <Touchable
        key={label}
        onPress={handlePress}
        style={[styles.action, isDestructive && styles.destructiveAction]}>
        <Icon name={icon} color="onFill" />
        <Text variant="badge" color="onFill">
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={rowRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, translation) => (
        <ActionTray
          width={actions.length * ACTION_WIDTH}
          translation={translation}>
          {isRevealed && actions.map(renderAction)}
        </ActionTray>
      )}>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={event =>
          actions
            .find(({label}) => label === event.nativeEvent.actionName)
            ?.onPress()
        }
        onPress={isRevealed ? undefined : onPress}
        style={styles.row}>
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  tray: {flex: 1, flexDirection: 'row'},
  action: {
    alignItems: 'center',
    gap: spacing.xxs,
    width: ACTION_WIDTH,
    backgroundColor: colors.primaryFill,
  },
  destructiveAction: {backgroundColor: colors.destructiveFill},
}));
