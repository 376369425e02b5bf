import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {useBottomPadding} from './useBottomPadding';
import {useKeyboardTop} from './useKeyboardTop';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * Pads its content clear of the top and side insets and of the keyboard, which
 * resizes the window on neither iOS nor edge-to-edge Android. It must start at
 * the top of the window.
 */
export function KeyboardSafeView({children, style}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const coveredHeight = height - (useKeyboardTop() ?? height);
  // The keyboard covers the home indicator, so it may cover that padding too.
  const coverablePadding = useBottomPadding() - spacing.md;
  const padding = {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(0, coveredHeight - coverablePadding),
  };
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.view, padding, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {flex: 1, pointerEvents: 'box-none'},
});
