import {render, screen} from '@testing-library/react-native';
import {Rect} from 'react-native-svg';
import {lightTheme} from '../../theme';
import {formatCompact} from '../../utils/numberFormat';
import {BarChart} from './BarChart';

/** The last bar is highlighted. */
function renderChart(values: number[]) {
  const bars = values.map((value, index) => ({
    label: `Day ${index + 1}`,
    value,
    valueLabel: formatCompact(value),
    isHighlighted: index === values.length - 1,
  }));
  render(<BarChart bars={bars} summary="Strikes per day" />);
}

function getBarProps(name: 'height' | 'fill') {
  return screen.UNSAFE_getAllByType(Rect).map(bar => bar.props[name]);
}

test('scales the bars in proportion to the largest value', () => {
  renderChart([250, 1000, 500]);

  expect(getBarProps('height')).toEqual([18, 72, 36]);
});

test('draws every bar at the baseline height when all values are 0', () => {
  renderChart([0, 0, 0]);

  expect(getBarProps('height')).toEqual([3, 3, 3]);
});

test('keeps a small value taller than 0 beside one huge value', () => {
  renderChart([0, 1, 10_000_000]);

  expect(getBarProps('height')).toEqual([3, 6, 72]);
});

test('keeps the proportions of values in the billions', () => {
  renderChart([2_500_000_000, 5_000_000_000, 10_000_000_000]);

  expect(getBarProps('height')).toEqual([18, 36, 72]);
});

test('shows the label and the short value of a bar', () => {
  renderChart([2_500_000_000]);

  expect(screen.getByText('Day 1')).toBeOnTheScreen();
  expect(screen.getByText('2.5B')).toBeOnTheScreen();
});

test('fills only the highlighted bar with the brand colour', () => {
  renderChart([10, 20]);

  expect(getBarProps('fill')).toEqual([
    lightTheme.colors.chartMuted,
    lightTheme.tones.brand.fill,
  ]);
});

test('is one image with its summary for screen readers', () => {
  renderChart([10, 20]);

  expect(screen.getByRole('img', {name: 'Strikes per day'})).toBeOnTheScreen();
});
