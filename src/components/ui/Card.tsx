import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {createStylesHook, getGlassStyle, radii, spacing} from '../../theme';
import {Heading} from './Heading';
import type {HeadingProps} from './Heading';
import {Touchable} from './Touchable';

interface Props extends Partial<HeadingProps> {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  children,
  onPress,
  style,
  ...headingProps
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {title ? <Heading title={title} {...headingProps} /> : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = createStylesHook(theme => ({
  card: {
    ...getGlassStyle(theme),
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
}));
