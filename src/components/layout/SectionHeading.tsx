import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Heading} from '../ui';
import type {HeadingProps} from '../ui';

interface Props extends HeadingProps {
  /** The gaps to add, for a list that has none between its items. */
  gaps?: 'none' | 'below' | 'aboveAndBelow';
}

/** A heading between the cards of a list. */
export function SectionHeading({
  gaps = 'none',
  ...headingProps
}: Props): ReactNode {
  return (
    <View style={[styles.heading, gaps !== 'none' && styles[gaps]]}>
      <Heading {...headingProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.xs},
  below: {paddingBottom: spacing.md},
  aboveAndBelow: {paddingTop: spacing.lg, paddingBottom: spacing.md},
});
