import type {ReactNode} from 'react';
import {useOpenOverlay} from '../../../components/overlay';
import {IconButton, Row, Text, Touchable} from '../../../components/ui';
import {addMonths} from '../../../domain/dates';
import type {Month} from '../../../domain/dates';
import {createStylesHook, getGlassStyle, radii, spacing} from '../../../theme';
import {formatMonth} from '../../../utils/dateFormat';
import {MonthSheet} from './MonthSheet';

interface Props {
  month: Month;
  onChange: (month: Month) => void;
}

export function MonthPicker({month, onChange}: Props): ReactNode {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  return (
    <Row gap="sm">
      <IconButton
        icon="ChevronLeft"
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        aria-label={`Month: ${formatMonth(month, 'longWithYear')}`}
        onPress={() =>
          openOverlay(<MonthSheet selectedMonth={month} onSelect={onChange} />)
        }
        style={styles.monthButton}>
        <Text variant="strong" align="center">
          {formatMonth(month, 'shortWithYear')}
        </Text>
      </Touchable>
      <IconButton
        icon="ChevronRight"
        label="Next month"
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const useStyles = createStylesHook(theme => ({
  monthButton: {
    ...getGlassStyle(theme),
    // Fits the widest month name, so that the arrows stay in position between taps.
    minWidth: 94,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
}));
