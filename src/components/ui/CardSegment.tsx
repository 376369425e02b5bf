import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, radii, spacing} from '../../theme';
import {Divider} from './Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  hasDivider?: boolean;
  /** False if the content pads itself, as a swipeable row does. */
  hasPadding?: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
  hasDivider = !isFirst,
  hasPadding = true,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {hasDivider && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {hasPadding ? <View style={styles.content}>{children}</View> : children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {paddingHorizontal: spacing.lg},
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
