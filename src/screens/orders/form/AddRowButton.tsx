import type {ReactNode} from 'react';
import {Button, Text} from '../../../components/ui';
import {formatCount} from '../../../utils/numberFormat';

interface Props {
  /** The user's word for one row, such as "step". */
  rowName: string;
  rowCount: number;
  maxRowCount: number;
  onPress: () => void;
}

/** At `maxRowCount`, a line that names the limit replaces the button. */
export function AddRowButton({
  rowName,
  rowCount,
  maxRowCount,
  onPress,
}: Props): ReactNode {
  return rowCount < maxRowCount ? (
    <Button
      label={`Add ${rowName}`}
      icon="Plus"
      variant="secondary"
      isCompact
      onPress={onPress}
    />
  ) : (
    <Text variant="label" align="center">
      {`An order holds at most ${formatCount(maxRowCount, rowName)}.`}
    </Text>
  );
}
