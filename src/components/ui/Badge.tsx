import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme} from '../../theme';
import type {Tone} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  /** Marks a badge that opens a list of choices. */
  hasChevron?: boolean;
}

export function Badge({
  label,
  tone,
  hasChevron = false,
}: BadgeProps): ReactNode {
  const {tones} = useTheme();
  return (
    <View
      style={[
        styles.badge,
        hasChevron && styles.large,
        {backgroundColor: tones[tone].tint},
      ]}>
      <Text variant="badge" color={tone} numberOfLines={1}>
        {label}
      </Text>
      {hasChevron && <Icon name="ChevronDown" size={14} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: {paddingLeft: spacing.md, paddingVertical: 7},
});
