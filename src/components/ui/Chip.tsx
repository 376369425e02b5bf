import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  createStylesHook,
  getFieldStyle,
  getGlassStyle,
  radii,
  sizes,
  spacing,
} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** A `radio` is one of several choices, a `menu` opens a sheet, and an `action` acts at once. */
  kind?: 'radio' | 'menu' | 'action';
  isSelected?: boolean;
  /** `field` is for a chip inside a card or sheet. */
  surface?: 'glass' | 'field';
}

export function Chip({
  label,
  onPress,
  kind = 'radio',
  isSelected = false,
  surface = 'glass',
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'primary';
  const isRadio = kind === 'radio';
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      onPress={() => onPress()}>
      <View
        style={[styles[surface], styles.chip, isSelected && styles.selected]}>
        <Text
          variant={isSelected ? 'strongLabel' : 'label'}
          color={color}
          numberOfLines={1}>
          {label}
        </Text>
        {kind === 'menu' && <Icon name="ChevronDown" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  glass: getGlassStyle(theme),
  field: getFieldStyle(theme),
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: 220,
    minHeight: sizes.chip,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
  },
  selected: {
    backgroundColor: theme.tones.brand.tint,
    borderColor: theme.colors.brandBorder,
  },
}));
