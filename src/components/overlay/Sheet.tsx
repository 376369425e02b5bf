import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  contentWidthStyle,
  createStylesHook,
  radii,
  spacing,
  TRANSITION_MS,
} from '../../theme';
import {KeyboardSafeView, useBottomPadding} from '../layout';
import {ButtonRow, Text} from '../ui';
import {Backdrop} from './Backdrop';
import {useCloseOverlay, useOverlayProgress} from './overlayContext';
import {OverlayTitle} from './OverlayTitle';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** A `SheetContent`, or a virtualised list. */
  children: ReactNode;
  /** Buttons pinned below the content. */
  footer?: ReactNode;
  /** Keeps the height fixed while a search shortens the list. */
  isFullHeight?: boolean;
  /** Replaces closing as the response to back, a tap outside and a swipe down. */
  onDismiss?: () => void;
}

const DISMISS_DISTANCE = 80;

export function Sheet({
  title,
  subtitle,
  children,
  footer,
  isFullHeight = false,
  onDismiss,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const closeOverlay = useCloseOverlay();
  const dismissSheet = onDismiss ?? closeOverlay;
  const progress = useOverlayProgress();
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: event => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      dragOffset.set(withTiming(0, {duration: TRANSITION_MS}));
      if (!event.canceled && event.translationY > DISMISS_DISTANCE) {
        dismissSheet();
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: `${(1 - progress.get()) * 100}%`},
      {translateY: dragOffset.get()},
    ],
  }));

  return (
    <>
      <Backdrop onDismiss={dismissSheet} />
      <KeyboardSafeView style={styles.container}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            {paddingBottom},
            slideStyle,
          ]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <OverlayTitle title={title} maxLineCount={2} />
              {subtitle ? (
                <Text variant="label" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          {children}
          {footer ? (
            <View style={styles.footer}>
              <ButtonRow>{footer}</ButtonRow>
            </View>
          ) : null}
        </Animated.View>
      </KeyboardSafeView>
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {justifyContent: 'flex-end'},
  sheet: {
    ...contentWidthStyle,
    flexShrink: 1,
    marginTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  fullHeight: {flex: 1},
  header: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
}));
