import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {createSearchMatcher} from '../../utils/text';
import {Chip} from '../ui';

interface Props {
  suggestions: readonly string[];
  text: string;
  onSelect: (suggestion: string) => void;
}

const MAX_SUGGESTION_COUNT = 8;

/** The earlier values that match the `text` typed so far. */
export function SuggestionChips({
  suggestions,
  text,
  onSelect,
}: Props): ReactNode {
  // A complete earlier value is about to be replaced, not extended, so it filters nothing.
  const matchesText = createSearchMatcher(
    suggestions.includes(text) ? '' : text,
  );
  const matches = suggestions
    .filter(suggestion => suggestion !== text && matchesText(suggestion))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {matches.map(suggestion => (
        <Chip
          key={suggestion}
          kind="action"
          surface="field"
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
