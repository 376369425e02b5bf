import type {ReactNode} from 'react';
import {ServiceHistoryChart} from '../../../components/charts/ServiceHistoryChart';
import {useOpenOverlay} from '../../../components/overlay';
import {
  Card,
  Divider,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {useAppSelector} from '../../../redux/hooks';
import {selectServiceHistory} from '../../../redux/tools/figureSelectors';
import {spacing} from '../../../theme';
import {formatDayAndMonth} from '../../../utils/dateFormat';
import {CountBreakdownSheet} from './CountBreakdownSheet';

interface Props {
  figures: ToolFigures;
}

export function ServiceHistoryCard({figures}: Props): ReactNode {
  const openOverlay = useOpenOverlay();
  const history = useAppSelector(state =>
    selectServiceHistory(state, figures.tool),
  );
  return (
    <Card
      title="Service history"
      caption={`Since ${formatDayAndMonth(history.range.startDate)}`}
      style={{paddingBottom: spacing.xxs}}>
      <ServiceHistoryChart history={history} figures={figures} />
      <Stack gap="xxs">
        <Divider />
        <Touchable
          onPress={() =>
            openOverlay(<CountBreakdownSheet figures={figures} />)
          }>
          <Row justify="space-between">
            <Text variant="strong" color="brand">
              How this is counted
            </Text>
            <Icon name="ChevronRight" size={18} color="secondary" />
          </Row>
        </Touchable>
      </Stack>
    </Card>
  );
}
