import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  createStylesHook,
  highlightTheme,
  radii,
  retiredHighlightTheme,
  spacing,
  ThemeContext,
} from '../../theme';
import {GradientFill} from './GradientFill';

interface Props {
  children: ReactNode;
  /** Grey instead of blue. */
  isRetired?: boolean;
}

/** The card with a screen's main figure. Its theme recolours every component inside it. */
export function HighlightCard({children, isRetired = false}: Props): ReactNode {
  const styles = useStyles();
  const theme = isRetired ? retiredHighlightTheme : highlightTheme;
  return (
    <View style={[styles.card, {backgroundColor: theme.background[0]}]}>
      <GradientFill
        gradient={theme.background}
        direction="diagonal"
        borderRadius={radii.card}
      />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createStylesHook(({shadows}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.highlight,
  },
}));
