import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FrameButton, StepperField} from '../../../components/form';
import {Divider, ListRow, Row, Stack, Text} from '../../../components/ui';
import {LIMITS} from '../../../domain/limits';
import {estimateLineCostCents} from '../../../domain/orders/orderCosts';
import {isShortage} from '../../../domain/parts/stock';
import type {PartLine} from '../../../domain/records';
import {getReferencedRow} from '../../../domain/tables';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectPartsById} from '../../../redux/parts/selectors';
import {formatInteger} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import type {OrderForm} from './orderFormValues';

interface Props {
  control: OrderForm['control'];
  index: number;
  /** The line as typed so far. */
  line: PartLine;
  onRemove: () => void;
}

/** The name has a line of its own, so that no length of it takes room from the quantity. */
export function PartLineRow({
  control,
  index,
  line,
  onRemove,
}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const part = getReferencedRow(useAppSelector(selectPartsById), line.partId);
  const isShort = isShortage({part, qty: -line.qty});
  return (
    <>
      <Stack gap="sm">
        <Row gap="none">
          <Stack fill>
            <ListRow
              title={part.name}
              subtitle={joinDetails(
                `${formatInteger(part.stock)} in stock`,
                isShort && 'not enough',
              )}
              subtitleColor={isShort ? 'danger' : undefined}
            />
          </Stack>
          <FrameButton
            side="trailing"
            icon="X"
            color="secondary"
            label={`Remove ${part.name}`}
            onPress={onRemove}
          />
        </Row>
        <Row justify="space-between" wrap>
          <View style={styles.stepper}>
            <StepperField
              control={control}
              name={`partLines.${index}.qty`}
              label={`Quantity of ${part.name}`}
              isLabelHidden
              max={LIMITS.quantity}
              returnKeyType="done"
            />
          </View>
          {line.qty > 0 && (
            <Text variant="strong">
              {formatMoney(estimateLineCostCents(line, part))}
            </Text>
          )}
        </Row>
      </Stack>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  // Holds the largest quantity at 130% text size.
  stepper: {width: 172},
});
