import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ForegroundColor} from './foregroundColor';
import {Row} from './Stack';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: ForegroundColor;
  isTotal?: boolean;
}

/** One line of a calculation or of a change's effect. */
export function ValueRow({
  label,
  value,
  valueColor,
  isTotal = false,
}: Props): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      justify="flex-end"
      wrap>
      <Text
        variant={isTotal ? 'strong' : 'label'}
        numberOfLines={3}
        style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'body'}
        color={valueColor}
        align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flexBasis: 90, flexGrow: 1},
});
