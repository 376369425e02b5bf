import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  createStylesHook,
  getFieldStyle,
  getGlassStyle,
  radii,
  spacing,
} from '../../theme';
import {Icon} from './Icon';
import {Input} from './Input';
import {Touchable} from './Touchable';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label for screen readers. */
  placeholder: string;
  autoFocus?: boolean;
  /** `field` is for use inside a sheet. */
  surface?: 'glass' | 'field';
}

/** Fills the `Row` that holds it. */
export function SearchInput({
  surface = 'glass',
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles[surface], styles.frame]}>
      <Icon name="Search" size={18} color="secondary" />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        variant="body"
        autoCapitalize="none"
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear text"
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}>
          <Icon name="X" size={18} color="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  glass: getGlassStyle(theme),
  field: getFieldStyle(theme),
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
  },
  clearButton: {alignItems: 'center'},
}));
