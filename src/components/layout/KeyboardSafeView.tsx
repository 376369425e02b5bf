import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Returns the padding that keeps a bar or sheet clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
}

/** Fills the window, less the keyboard and the top and side insets. */
export function KeyboardSafeView({children, style}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
      behavior="padding"
      // The keyboard covers the home indicator, so it may cover that padding too.
      keyboardVerticalOffset={spacing.md - bottomPadding}
      style={[
        styles.view,
        {
          paddingTop: Math.max(insets.top, spacing.md),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        style,
      ]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: {flex: 1, pointerEvents: 'box-none'},
});
