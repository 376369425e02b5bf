import isEqual from 'lodash/isEqual';
import type {ReactNode} from 'react';
import {Icon, IconTile, Row, Stack, Text} from '../../../components/ui';
import type {Signal} from '../../../domain/signals/signals';
import {useAppSelector} from '../../../redux/hooks';
import {selectPartDemand} from '../../../redux/parts/selectors';
import {selectSettings} from '../../../redux/settings/selectors';
import type {Tone} from '../../../theme';
import {
  describeSignalFigures,
  getSignalTitle,
  SIGNAL_ICONS,
} from '../signalLabels';

interface Props {
  signal: Signal;
  tone: Tone;
  hasChevron?: boolean;
  /** A line of text below the figures. */
  children?: ReactNode;
}

/** Unlike `ListRow`, it never truncates: a title states the fault after a name of any length. */
export function SignalSummary({
  signal,
  tone,
  hasChevron = false,
  children,
}: Props): ReactNode {
  const settings = useAppSelector(selectSettings);
  const partDemand = useAppSelector(
    state =>
      signal.type === 'emptyStock'
        ? selectPartDemand(state, signal.part.id)
        : null,
    isEqual,
  );
  return (
    <Row>
      <IconTile icon={SIGNAL_ICONS[signal.type]} tone={tone} />
      <Stack gap="none" fill>
        <Text variant="strong">{getSignalTitle(signal)}</Text>
        <Text variant="label">
          {describeSignalFigures(signal, settings, partDemand)}
        </Text>
        {children}
      </Stack>
      {hasChevron && <Icon name="ChevronRight" size={18} color="secondary" />}
    </Row>
  );
}
