import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SectionHeading} from '../../../components/layout';
import {CountFilter, Stack, TextButton} from '../../../components/ui';
import type {Signals} from '../../../redux/signals/selectors';
import {spacing} from '../../../theme';
import type {AcknowledgeWarnings} from '../useAcknowledgeWarnings';

export type WarningFilter = 'open' | 'acknowledged';

interface Props {
  signals: Signals;
  filter: WarningFilter;
  onFilterChange: (filter: WarningFilter) => void;
  onAcknowledge: AcknowledgeWarnings;
}

export function WarningsHeader({
  signals: {persistentSignals, unacknowledgedWarnings, acknowledgedWarnings},
  filter,
  onFilterChange,
  onAcknowledge,
}: Props): ReactNode {
  const canAcknowledgeAll =
    filter === 'open' && unacknowledgedWarnings.length > 1;
  return (
    <Stack
      gap="sm"
      style={[styles.header, persistentSignals.length > 0 && styles.belowRows]}>
      <SectionHeading
        title="Warnings"
        accessory={
          canAcknowledgeAll && (
            <TextButton
              label="Acknowledge all"
              onPress={() => onAcknowledge(unacknowledgedWarnings)}
            />
          )
        }
      />
      <CountFilter
        options={[
          {value: 'open', label: 'Open', count: unacknowledgedWarnings.length},
          {
            value: 'acknowledged',
            label: 'Acknowledged',
            count: acknowledgedWarnings.length,
          },
        ]}
        value={filter}
        onChange={onFilterChange}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.sm},
  belowRows: {paddingTop: spacing.lg},
});
