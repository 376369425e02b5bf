import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createStylesHook, radii, spacing} from '../../theme';
import type {Tone} from '../../theme';
import {KeyboardSafeView, useBottomPadding} from '../layout';
import {Button, IconTile, Stack, Text} from '../ui';
import type {ButtonProps, IconName} from '../ui';
import {Backdrop} from './Backdrop';
import {useCloseOverlay, useOverlayProgress} from './overlayContext';
import {OverlayTitle} from './OverlayTitle';

export interface DialogProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Effects and options, below the message. */
  children?: ReactNode;
  /** Its `onPress` closes the dialog, so that a failed save can leave it open. */
  confirmButton?: ButtonProps;
  cancelLabel: string;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  children,
  confirmButton,
  cancelLabel,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const marginBottom = useBottomPadding();
  const closeOverlay = useCloseOverlay();
  const progress = useOverlayProgress();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{scale: 0.95 + 0.05 * progress.get()}],
  }));

  return (
    <>
      <Backdrop onDismiss={closeOverlay} />
      <KeyboardSafeView style={styles.container}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={closeOverlay}
          style={[styles.dialog, {marginBottom}, transitionStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <IconTile icon={icon} tone={tone} />
            <OverlayTitle title={title} />
            <Text color="secondary">{message}</Text>
            {children}
          </ScrollView>
          <Stack gap="sm">
            {confirmButton && <Button {...confirmButton} />}
            <Button
              label={cancelLabel}
              variant="neutral"
              onPress={closeOverlay}
            />
          </Stack>
        </Animated.View>
      </KeyboardSafeView>
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {alignItems: 'center', justifyContent: 'center'},
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    width: '88%',
    maxWidth: 400,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  content: {gap: spacing.md},
}));
