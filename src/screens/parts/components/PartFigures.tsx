import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../../components/layout';
import {Row, Text} from '../../../components/ui';
import type {Stat} from '../../../components/ui';
import {getPartStatus} from '../../../domain/parts/partStatus';
import type {Part} from '../../../domain/records';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing, typography} from '../../../theme';
import type {TextVariant} from '../../../theme';
import {formatInteger} from '../../../utils/numberFormat';
import {STOCK_COLORS} from '../partLabels';

interface Props {
  part: Part;
  /** A button at the end of the row. */
  children?: ReactNode;
}

function Figure({
  label,
  value,
  color,
  variant = 'strong',
}: Stat & {variant?: TextVariant}): ReactNode {
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, !isNarrow && styles.column]}>
      <Text variant="caption">{label}</Text>
      <Text variant={variant} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** The stock, reorder point and price on a part's card. What does not fit moves to the next line. */
export function PartFigures({part, children}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  return (
    <Row gap="none" wrap>
      <Figure
        label="In stock"
        value={formatInteger(part.stock)}
        color={STOCK_COLORS[getPartStatus(part)]}
        variant="figure"
      />
      <Figure label="Reorder at" value={formatInteger(part.reorderPoint)} />
      <Figure label="Price" value={formatMoney(part.unitPriceCents)} />
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {minWidth: '23%'},
  figure: {maxWidth: '100%', paddingRight: spacing.sm},
  // One line height for both text sizes keeps the labels level.
  value: {lineHeight: typography.figure.lineHeight},
  action: {marginLeft: 'auto'},
});
