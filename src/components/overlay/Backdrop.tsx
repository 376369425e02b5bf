import {useEffect, useEffectEvent} from 'react';
import type {ReactNode} from 'react';
import {BackHandler, Platform, Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useTheme} from '../../theme';
import {useOverlayProgress} from './overlayContext';

interface Props {
  /** Called on a tap outside the overlay and on Android back. */
  onDismiss: () => void;
}

export function Backdrop({onDismiss}: Props): ReactNode {
  const {colors} = useTheme();
  const progress = useOverlayProgress();
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  // The latest listener runs first, so subscribing only on mount gives back to the top overlay.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: colors.backdrop},
        fadeStyle,
      ]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
