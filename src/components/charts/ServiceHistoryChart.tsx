import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polygon, Polyline} from 'react-native-svg';
import type {ServiceHistory} from '../../domain/tools/serviceHistory';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import {useTheme} from '../../theme';
import {formatDate} from '../../utils/dateFormat';
import {formatCount, formatInteger} from '../../utils/numberFormat';
import {Row, Text} from '../ui';
import {
  AXIS_LABEL_WIDTH,
  BASELINE_Y,
  layOutServiceHistory,
} from './serviceHistoryLayout';
import type {Position} from './serviceHistoryLayout';

interface Props {
  history: ServiceHistory;
  figures: ToolFigures;
}

const PLOT_HEIGHT = BASELINE_Y + 8;

function formatPoints(positions: Position[]): string {
  return positions.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** The since-service count over time, with its resets, both limits and the projection. */
export function ServiceHistoryChart({history, figures}: Props): ReactNode {
  const {colors, tones} = useTheme();
  const [width, setWidth] = useState(0);
  const {line, resets, today, projection, intervalY, warningY, axisLabels} =
    layOutServiceHistory(history, figures, width);
  const summary =
    `Since ${formatDate(history.range.startDate)} the count was restarted ${formatCount(history.services.length, 'time')}. ` +
    `It is now at ${formatInteger(figures.intervalUsePct)}% of the interval.`;
  const limitLine = {x1: 0, x2: width, strokeDasharray: [3, 4]};
  const countLine = {
    stroke: tones.brand.fill,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;
  const dot = {r: 5.5, stroke: colors.sheet, strokeWidth: 2};

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Row wrap>
        <Text
          variant="smallLabel"
          color="danger">{`Interval ${formatInteger(figures.tool.serviceInterval)}`}</Text>
        <Text
          variant="smallLabel"
          color="warning">{`Warning ${formatInteger(figures.tool.warningLimit)}`}</Text>
      </Row>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.track}
        />
        <Polygon
          points={formatPoints([
            {x: 0, y: BASELINE_Y},
            ...line,
            {x: today.x, y: BASELINE_Y},
          ])}
          fill={tones.brand.fill}
          fillOpacity={0.14}
        />
        <Line
          {...limitLine}
          y1={warningY}
          y2={warningY}
          stroke={tones.warning.fill}
        />
        <Line
          {...limitLine}
          y1={intervalY}
          y2={intervalY}
          stroke={tones.danger.fill}
        />
        <Polyline
          {...countLine}
          points={formatPoints(line)}
          strokeLinejoin="round"
        />
        {projection && (
          <Polyline
            {...countLine}
            points={formatPoints([today, projection])}
            strokeDasharray={[0.5, 5.5]}
          />
        )}
        {resets.map(({x, y}, index) => (
          <Circle
            key={index}
            {...dot}
            cx={x}
            cy={y}
            fill={tones.success.fill}
          />
        ))}
        <Circle {...dot} cx={today.x} cy={today.y} fill={tones.brand.fill} />
      </Svg>
      <View style={styles.axis}>
        {axisLabels.map(({x, text}) => (
          <Text
            key={text}
            variant="smallLabel"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={[styles.axisLabel, {left: x - AXIS_LABEL_WIDTH / 2}]}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {height: 16},
  axisLabel: {position: 'absolute', width: AXIS_LABEL_WIDTH},
});
