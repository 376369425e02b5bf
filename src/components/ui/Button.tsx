import type {ReactNode} from 'react';
import {createStylesHook, radii, sizes, spacing} from '../../theme';
import type {ForegroundColor} from './foregroundColor';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'neutral' | 'destructive' | 'destructiveSecondary';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The 44 pt size, for use inside a card. */
  isCompact?: boolean;
  /** The button's share of the free width in a row. */
  grow?: number;
  /** Replaces `label` for screen readers where several buttons read alike. */
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onFill',
  secondary: 'brand',
  neutral: 'primary',
  destructive: 'onFill',
  destructiveSecondary: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  grow,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        {flexGrow: grow},
      ]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'fieldLabel' : 'button'}
        color={color}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  primary: {backgroundColor: colors.primaryFill},
  secondary: {backgroundColor: tones.brand.tint},
  neutral: {backgroundColor: tones.neutral.tint},
  destructive: {backgroundColor: colors.destructiveFill},
  destructiveSecondary: {backgroundColor: tones.danger.tint},
}));
