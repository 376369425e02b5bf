import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, spacing} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

const BOX_SIZE = 26;

/** The whole row is the control, so that the label can be tapped too. */
export function CheckboxRow({
  label,
  isChecked,
  isDisabled = false,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      <Row>
        <View
          style={[
            styles.box,
            isChecked && styles.checkedBox,
            isDisabled && styles.disabledBox,
          ]}>
          {isChecked && <Icon name="Check" size={16} color="onFill" />}
        </View>
        <Text color={isDisabled ? 'secondary' : 'primary'}>{label}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  row: {paddingVertical: spacing.sm},
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderWidth: 2,
    borderRadius: spacing.sm,
    borderColor: tones.neutral.fill,
  },
  checkedBox: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
  disabledBox: {opacity: 0.45},
}));
