import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  contentWidthStyle,
  createStylesHook,
  radii,
  spacing,
  TRANSITION_MS,
} from '../../theme';
import {Button, IconTile, ListRow, Touchable} from '../ui';

export interface ToastContent {
  title: string;
  message?: string;
  isError?: boolean;
  action?: {label: string; onPress: () => void};
}

interface Props extends ToastContent {
  onHide: () => void;
}

const SHORT_TIMEOUT_MS = 2500;
/** For a toast that the user must read or may act on. */
const LONG_TIMEOUT_MS = 8000;

export function Toast({
  title,
  message,
  isError = false,
  action,
  onHide,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const timeoutMs = isError || action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      message ? `${title}. ${message}` : title,
    );
    progress.set(withTiming(1, {duration: TRANSITION_MS}));
    const timeoutId = setTimeout(onHide, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [title, message, timeoutMs, progress, onHide]);

  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * spacing.lg}],
  }));

  return (
    <View
      style={[
        styles.container,
        {
          top: Math.max(insets.top, spacing.sm),
          left: insets.left,
          right: insets.right,
        },
      ]}>
      <Animated.View role="alert" style={[styles.toast, transitionStyle]}>
        <Touchable
          accessibilityHint="Dismisses this message"
          onPress={onHide}
          style={styles.content}>
          <ListRow
            title={title}
            subtitle={message}
            leading={
              <IconTile
                icon={isError ? 'CircleAlert' : 'Check'}
                tone={isError ? 'danger' : 'success'}
              />
            }
          />
        </Touchable>
        {action && (
          <Button
            label={action.label}
            variant="secondary"
            isCompact
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, shadows}) => ({
  container: {
    position: 'absolute',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    ...contentWidthStyle,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  content: {flex: 1, padding: spacing.md},
}));
