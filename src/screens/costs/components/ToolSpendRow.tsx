import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SpendBar} from '../../../components/charts/SpendBar';
import {Row, Stack, Text, Touchable} from '../../../components/ui';
import type {ToolSpend} from '../../../domain/costs/monthlyCosts';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../theme';

// The figures are separate props, so that `memo` skips a row whose costs are unchanged.
interface Props extends ToolSpend {
  /** Starts at 1. */
  rank: number;
  /** The spend at rank 1, which fills the bar. */
  maxCents: number;
  /** Shows labour and material as text below the bar. */
  hasBreakdown?: boolean;
}

export const ToolSpendRow = memo(
  ({
    tool,
    labourCostCents,
    materialCostCents,
    spendCents,
    rank,
    maxCents,
    hasBreakdown = false,
  }: Props): ReactNode => {
    const navigation = useNavigation();
    const formatMoney = useFormatMoney();
    const labourText = `Labour ${formatMoney(labourCostCents)}`;
    const materialText = `Material ${formatMoney(materialCostCents)}`;
    return (
      <Touchable
        aria-label={`${rank}. ${tool.number}: ${formatMoney(spendCents)}, ${labourText}, ${materialText}`}
        onPress={() => navigation.navigate('ToolDetail', {toolId: tool.id})}>
        <Stack gap="xs" style={styles.content}>
          <Row gap="sm" justify="flex-end" wrap>
            <Text color="secondary">{rank}</Text>
            <Text numberOfLines={1} style={styles.toolNumber}>
              {tool.number}
            </Text>
            <Text variant="strong">{formatMoney(spendCents)}</Text>
          </Row>
          <SpendBar
            labourCostCents={labourCostCents}
            materialCostCents={materialCostCents}
            maxCents={maxCents}
          />
          {hasBreakdown && (
            <Row justify="space-between" wrap>
              <Text variant="caption">{labourText}</Text>
              <Text variant="caption">{materialText}</Text>
            </Row>
          )}
        </Stack>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  content: {paddingVertical: spacing.xs},
  // An amount that leaves the number less than this width moves to its own line.
  toolNumber: {flexBasis: 90, flexGrow: 1},
});
