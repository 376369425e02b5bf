import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {createSearchMatcher} from '../../utils/text';
import {
  Badge,
  Button,
  Divider,
  Icon,
  ListRow,
  Row,
  SearchInput,
  Stack,
  Text,
  Touchable,
} from '../ui';
import type {BadgeProps} from '../ui';
import {useCloseOverlay} from './overlayContext';
import {Sheet} from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  /** A second line. The search covers it too. */
  detail?: string;
  badge?: BadgeProps;
}

interface Props<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  /** Adds a search input. */
  searchPlaceholder?: string;
  /** A button for an option that the list lacks. */
  footer?: ReactNode;
}

/** A virtualised list of options. Choosing one closes the sheet. */
export function PickerSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  searchPlaceholder,
  footer,
}: Props<Value>): ReactNode {
  const closeOverlay = useCloseOverlay();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);

  function renderOption({
    value,
    label,
    detail,
    badge,
  }: PickerOption<Value>): ReactElement {
    const isSelected = value === selectedValue;
    const selectOption = (): void => {
      closeOverlay();
      onSelect(value);
    };
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={selectOption}
        style={styles.option}>
        <ListRow
          title={label}
          subtitle={detail}
          trailing={
            <Row gap="sm">
              {badge && <Badge {...badge} />}
              {isSelected && <Icon name="Check" color="brand" />}
            </Row>
          }
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={title}
      footer={footer}
      isFullHeight={searchPlaceholder !== undefined}>
      {searchPlaceholder !== undefined && (
        <Row style={styles.search}>
          <SearchInput
            surface="field"
            placeholder={searchPlaceholder}
            value={query}
            onChangeText={setQuery}
          />
        </Row>
      )}
      <FlatList
        data={options.filter(({label, detail = ''}) =>
          matchesQuery(label, detail),
        )}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        initialNumToRender={14}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Stack align="center" style={styles.noMatch}>
            <Text
              color="secondary"
              align="center">{`Nothing matches “${query.trim()}”.`}</Text>
            <Button
              label="Clear search"
              variant="secondary"
              onPress={() => setQuery('')}
            />
          </Stack>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  list: {paddingHorizontal: spacing.lg},
  option: {minHeight: 52, paddingVertical: spacing.sm + spacing.xxs},
  noMatch: {paddingVertical: spacing.xxl},
});
