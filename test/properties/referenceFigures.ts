import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import moment from 'moment';

// A second implementation of the figures, in the shape of `readFigures`. It shares
// no code with src/, scans every record, and is exact for small integer inputs only.

const listRows = table => Object.values(table).flat();
const listDoneOrders = archive =>
  listRows(archive.orders).filter(order => order.state === 'done');
const subtractDays = (date, dayCount) =>
  moment.utc(date).subtract(dayCount, 'days').format('YYYY-MM-DD');
const compareNumbers = (left, right) =>
  left.number.localeCompare(right.number, 'en', {numeric: true});
const sumMaterial = orders =>
  sumBy(
    orders.flatMap(order => order.partLines),
    line => line.qty * line.unitPriceAtDrawCents,
  );
const sumSpend = orders =>
  sumBy(orders, 'labourCostCents') + sumMaterial(orders);

function filterLastDays(entries, endDate, dayCount) {
  const dateBefore = subtractDays(endDate, dayCount);
  return entries.filter(({date}) => date > dateBefore && date <= endDate);
}

function calculateScrapPct(entries) {
  const scrap = sumBy(entries, 'scrap');
  return scrap && (100 * scrap) / (scrap + sumBy(entries, 'goodParts'));
}

function countSinceService(tool, entries, doneOrders) {
  const [service] = doneOrders
    .filter(order => order.resetting)
    .sort(
      (left, right) =>
        Date.parse(right.completedAt) - Date.parse(left.completedAt),
    );
  if (!service) {
    return tool.baseSinceService + sumBy(entries, 'strikes');
  }
  const countedEntries = entries.filter(entry =>
    entry.date === service.completionDate
      ? entry.createdAt > service.completedAt && !entry.isBeforeService
      : entry.date > service.completionDate,
  );
  return sumBy(countedEntries, 'strikes');
}

function describeTool(tool, archive, today) {
  const isOwnRow = row => row.toolId === tool.id;
  const entries = listRows(archive.journal).filter(isOwnRow);
  const doneOrders = listDoneOrders(archive).filter(isOwnRow);
  const sinceServiceStrikes = countSinceService(tool, entries, doneOrders);
  const remainingStrikes = tool.serviceInterval - sinceServiceStrikes;
  const recentEntries = filterLastDays(entries, today, 30);
  const [firstDate] = recentEntries.map(({date}) => date).sort();
  const dayCount = moment.utc(today).diff(moment.utc(firstDate), 'days') + 1;
  const penalty =
    Math.min(60, (60 * sinceServiceStrikes) / tool.serviceInterval) +
    Math.min(25, calculateScrapPct(recentEntries) * 2.5) +
    {operating: 0, idle: 5, service: 10, scrapped: 100}[tool.status];
  const figures = {
    lifetimeStrikes: tool.baseLifetimeStrikes + sumBy(entries, 'strikes'),
    sinceServiceStrikes,
    healthScore: Math.max(0, Math.round(100 - penalty)),
    daysToService:
      tool.status === 'operating' && remainingStrikes > 0 && firstDate
        ? Math.ceil(
            (remainingStrikes * dayCount) / sumBy(recentEntries, 'strikes'),
          )
        : null,
    costToDateCents: sumSpend(doneOrders),
  };
  return {...tool, entries, remainingStrikes, figures};
}

function calculateMonthCosts(archive, month, today) {
  const filterMonth = (rows, field) =>
    rows.filter(row => row[field].startsWith(month));
  const orders = filterMonth(listDoneOrders(archive), 'completionDate');
  const strikes = sumBy(
    filterMonth(listRows(archive.journal), 'date'),
    'strikes',
  );
  const spend = sumSpend(orders);
  const sumToolSpend = tool =>
    sumSpend(orders.filter(order => order.toolId === tool.id));
  const dayCount = moment(month).daysInMonth();
  const elapsedDayCount = today.startsWith(month)
    ? moment(today).date()
    : dayCount;
  return {
    labourCostCents: sumBy(orders, 'labourCostCents'),
    materialCostCents: sumMaterial(orders),
    purchaseCostCents: sumBy(
      filterMonth(listRows(archive.purchases), 'date'),
      purchase => purchase.qty * purchase.unitPriceCents,
    ),
    costPer10kStrikesCents: strikes
      ? Math.round((spend * 10_000) / strikes)
      : null,
    forecastCents:
      month > today ? null : Math.round((spend * dayCount) / elapsedDayCount),
    rankedToolIds: archive.tools
      .filter(tool => sumToolSpend(tool) > 0)
      .sort(
        (left, right) =>
          sumToolSpend(right) - sumToolSpend(left) ||
          compareNumbers(left, right),
      )
      .map(tool => tool.id),
  };
}

/** Returns the keys of all active signals, acknowledged or not. */
function listSignalKeys(archive, activeTools, today) {
  const {highScrapPct, longDowntimeH, paceTolerancePct} = archive.settings;
  const conditions = {};
  for (const {
    id,
    figures,
    entries,
    warningLimit,
    serviceInterval,
  } of activeTools) {
    const strikes = figures.sinceServiceStrikes;
    conditions[`overdue:${id}`] = strikes >= serviceInterval;
    conditions[`approaching:${id}`] =
      strikes >= warningLimit && strikes < serviceInterval;
    conditions[`highScrap:${id}`] =
      calculateScrapPct(filterLastDays(entries, today, 7)) > highScrapPct;
  }
  for (const {id, stock, reorderPoint} of archive.parts.filter(
    part => !part.isDiscontinued,
  )) {
    conditions[`emptyStock:${id}`] = stock <= 0;
    conditions[`lowStock:${id}`] = stock > 0 && stock <= reorderPoint;
  }
  for (const {id, state, toolId, downtimeHours} of listRows(archive.orders)) {
    conditions[`longDowntime:${id}`] =
      downtimeHours > longDowntimeH &&
      state !== 'cancelled' &&
      activeTools.some(tool => tool.id === toolId);
  }
  const budget = archive.budgets.find(({month}) => today.startsWith(month));
  if (budget) {
    const costs = calculateMonthCosts(archive, budget.month, today);
    const spend = costs.labourCostCents + costs.materialCostCents;
    const dayCount = moment(today).daysInMonth();
    conditions[`budgetBurst:${budget.month}`] = spend > budget.amountCents;
    conditions[`pace:${budget.month}`] =
      100 * spend * dayCount >
      budget.amountCents *
        (100 * moment(today).date() + paceTolerancePct * dayCount);
  }
  return Object.keys(conditions)
    .filter(key => conditions[key])
    .sort();
}

export function calculateReferenceFigures({archive, clock: {today}}) {
  const tools = archive.tools.map(tool => describeTool(tool, archive, today));
  const activeTools = tools
    .filter(tool => tool.status !== 'scrapped')
    .sort(
      (left, right) =>
        left.remainingStrikes - right.remainingStrikes ||
        compareNumbers(left, right),
    );
  const months = [-1, 0, 1].map(offset =>
    moment(today).add(offset, 'months').format('YYYY-MM'),
  );
  const sumDayStrikes = date =>
    sumBy(
      listRows(archive.journal).filter(entry => entry.date === date),
      'strikes',
    );
  return {
    tools: Object.fromEntries(tools.map(({id, figures}) => [id, figures])),
    signalKeys: listSignalKeys(archive, activeTools, today),
    overview: {
      averageHealthScore: activeTools.length
        ? Math.round(
            sumBy(activeTools, 'figures.healthScore') / activeTools.length,
          )
        : null,
      sevenDayStrikes: range(6, -1).map(offset =>
        sumDayStrikes(subtractDays(today, offset)),
      ),
      openOrderCount: listRows(archive.orders).filter(({state}) =>
        ['planned', 'inProgress'].includes(state),
      ).length,
      closestToolId: activeTools[0]?.id ?? null,
    },
    costsByMonth: Object.fromEntries(
      months.map(month => [month, calculateMonthCosts(archive, month, today)]),
    ),
  };
}
