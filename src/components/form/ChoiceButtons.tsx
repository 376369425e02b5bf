import chunk from 'lodash/chunk';
import type {ReactNode} from 'react';
import {createStylesHook, getFieldStyle, spacing} from '../../theme';
import {Icon, Row, Stack, Text, Touchable} from '../ui';
import type {IconName} from '../ui';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Defaults to one row. */
  columnCount?: number;
}

export function ChoiceButtons<Value extends string>({
  label,
  choices,
  value,
  onChange,
  columnCount = choices.length,
}: Props<Value>): ReactNode {
  const styles = useStyles();

  function renderChoice(choice: Choice<Value>): ReactNode {
    const isSelected = choice.value === value;
    const color = isSelected ? 'onFill' : 'secondary';
    return (
      <Touchable
        key={choice.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(choice.value)}
        style={[styles.choice, isSelected && styles.selected]}>
        {choice.icon && <Icon name={choice.icon} size={16} color={color} />}
        <Text
          color={color}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {choice.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {chunk(choices, columnCount).map((rowChoices, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {rowChoices.map(renderChoice)}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStylesHook(theme => ({
  choice: {
    ...getFieldStyle(theme),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: 46,
    paddingHorizontal: spacing.xxs,
  },
  selected: {
    backgroundColor: theme.colors.primaryFill,
    borderColor: theme.colors.primaryFill,
  },
}));
