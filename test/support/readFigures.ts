import {addMonths, getMonth} from '../../src/domain/dates';
import {selectToday} from '../../src/redux/clock/selectors';
import {
  selectMonthlyCosts,
  selectToolRanking,
} from '../../src/redux/costs/selectors';
import {selectOverview} from '../../src/redux/overview/selectors';
import {selectParts} from '../../src/redux/parts/selectors';
import {selectSignals} from '../../src/redux/signals/selectors';
import {selectAllToolFigures} from '../../src/redux/tools/figureSelectors';
import type {RootState} from '../../src/redux/types';

function listSortedKeys(signals: {key: string}[]) {
  return signals.map(({key}) => key).sort();
}

function readMonthCosts(state: RootState, month: string) {
  const costs = selectMonthlyCosts(state, month);
  return {
    labourCostCents: costs.labourCostCents,
    materialCostCents: costs.materialCostCents,
    purchaseCostCents: costs.purchaseCostCents,
    costPer10kStrikesCents: costs.costPer10kStrikesCents,
    forecastCents: costs.forecastCents,
    rankedToolIds: selectToolRanking(state, month).map(({tool}) => tool.id),
  };
}

/** Reads the figures through the screens' selectors, in the shape of a scenario's `expected`. */
export function readFigures(state: RootState) {
  const signals = selectSignals(state);
  const overview = selectOverview(state);
  const months = [-1, 0, 1].map(offset =>
    addMonths(getMonth(selectToday(state)), offset),
  );
  return {
    tools: Object.fromEntries(
      selectAllToolFigures(state).map(figures => [
        figures.tool.id,
        {
          lifetimeStrikes: figures.lifetimeStrikes,
          sinceServiceStrikes: figures.sinceServiceStrikes,
          healthScore: figures.health.score,
          daysToService: figures.daysToService,
          costToDateCents: figures.costToDateCents,
        },
      ]),
    ),
    stockByPartId: Object.fromEntries(
      selectParts(state).map(part => [part.id, part.stock]),
    ),
    persistentSignalKeys: listSortedKeys(signals.persistentSignals),
    unacknowledgedWarningKeys: listSortedKeys(signals.unacknowledgedWarnings),
    acknowledgedWarningKeys: listSortedKeys(signals.acknowledgedWarnings),
    overview: {
      averageHealthScore: overview.averageHealthScore,
      sevenDayStrikes: overview.dailyStrikes.map(({strikes}) => strikes),
      openOrderCount: overview.openOrderCount,
      closestToolId: overview.closestTools[0]?.tool.id ?? null,
    },
    costsByMonth: Object.fromEntries(
      months.map(month => [month, readMonthCosts(state, month)]),
    ),
  };
}
