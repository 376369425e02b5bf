import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Row} from './Stack';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  /** A status badge, beside the label. */
  accessory?: ReactNode;
}

/** The longest value that fits a 320 pt screen at display size. */
const MAX_DISPLAY_LENGTH = 14;

/** The main figure of a highlight card. */
export function HighlightFigure({label, value, accessory}: Props): ReactNode {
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
        style={styles.value}>
        <Text
          variant={value.length > MAX_DISPLAY_LENGTH ? 'header' : 'display'}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The accessory overflows the label's line, so that the value has the full width.
  accessory: {marginVertical: -spacing.sm - spacing.xxs},
  value: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xxs},
});
