import type {ReactNode} from 'react';
import {
  createStylesHook,
  highlightTheme,
  radii,
  sizes,
  spacing,
} from '../../theme';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isLabelVisible?: boolean;
}

/** The add button of a list screen. */
export function FloatingButton({
  label,
  onPress,
  isLabelVisible = false,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <GradientFill
        gradient={highlightTheme.background}
        direction="diagonal"
        borderRadius={radii.card}
      />
      <Icon name="Plus" size={24} color="onFill" />
      {isLabelVisible && (
        <Text variant="strong" color="onFill" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, shadows}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.footer + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.floatingButton,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
  },
  label: {paddingRight: spacing.xs},
}));
