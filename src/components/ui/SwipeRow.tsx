import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createStylesHook, spacing} from '../../theme';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useRowSwipe} from './useRowSwipe';
import type {OpenRowRef} from './useRowSwipe';

interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  accessibilityLabel: string;
  actions: readonly SwipeAction[];
  openRowRef: OpenRowRef;
  onPress: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 72;

/** A row that reveals `actions` on a swipe to the left, and offers them to screen readers. Its parent must clip it. */
export function SwipeRow({
  accessibilityLabel,
  actions,
  openRowRef,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const trayWidth = actions.length * ACTION_WIDTH;
  const {gesture, translateX, isRevealed, closeRow} = useRowSwipe(
    trayWidth,
    openRowRef,
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));

  function renderAction({
    label,
    icon,
    isDestructive,
    onPress: runAction,
  }: SwipeAction): ReactNode {
    const handlePress = (): void => {
      closeRow();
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
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View
          style={[styles.row, {marginRight: -trayWidth}, slideStyle]}>
          <Touchable
            aria-label={accessibilityLabel}
            accessibilityActions={actions.map(({label}) => ({
              name: label,
              label,
            }))}
            onAccessibilityAction={event =>
              actions
                .find(({label}) => label === event.nativeEvent.actionName)
                ?.onPress()
            }
            onPress={isRevealed ? undefined : onPress}
            style={styles.content}>
            {children}
          </Touchable>
          {isRevealed && (
            <Touchable
              aria-label="Hide actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={[styles.row, {width: trayWidth}]}>
            {isRevealed && actions.map(renderAction)}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  content: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {flexDirection: 'row'},
  action: {
    alignItems: 'center',
    gap: spacing.xxs,
    width: ACTION_WIDTH,
    backgroundColor: colors.primaryFill,
  },
  destructiveAction: {backgroundColor: colors.destructiveFill},
}));
