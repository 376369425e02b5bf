import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {highlightTheme, radii, spacing} from '../../theme';
import type {TextVariant} from '../../theme';
import {Row} from './Stack';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  /** Shows the value in red, on a tint that keeps it readable. */
  isNegative?: boolean;
  /** A status badge, beside the label. */
  accessory?: ReactNode;
}

/** Returns the largest size at which `value` fits a 320 pt screen. */
function getValueVariant(value: string): TextVariant {
  if (value.length <= 14) {
    return 'display';
  }
  return value.length <= 20 ? 'header' : 'heading';
}

/** The main figure of a highlight card. */
export function HighlightFigure({
  label,
  value,
  isNegative = false,
  accessory,
}: Props): ReactNode {
  return (
    <View>
      <Row justify="space-between">
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <View style={styles.accessory}>{accessory}</View>
      </Row>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={[styles.value, isNegative && styles.negativeValue]}>
        <Text
          variant={getValueVariant(value)}
          color={isNegative ? 'danger' : 'primary'}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The accessory overflows the label's line, so that the value has the full width.
  accessory: {marginVertical: -spacing.sm - spacing.xxs},
  value: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs},
  negativeValue: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: highlightTheme.tones.danger.tint,
  },
});
