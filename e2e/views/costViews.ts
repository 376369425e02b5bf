import type {View} from './view';

const FULL_HEIGHT = 1350;

const costs = [{tab: 'Costs'}];
const pastMonth = [...costs, 'Previous month'];
const futureMonth = [...costs, 'Next month'];
const monthSheet = [...costs, /^Month:/];
const ranking = [...costs, 'All tools by cost'];

function createBudgetSteps(text: string) {
  return [/^(Budget:|Set budget)/, {fields: {Budget: text}}, 'Save budget'];
}

function createReopenSteps(toolName: RegExp, orderName: RegExp) {
  return [
    toolName,
    orderName,
    'Reopen',
    'Reopen order',
    /^Order reopened/,
    'Back',
    'Back',
  ];
}

export const costViews: View[] = [
  {name: 'costs', steps: costs, height: FULL_HEIGHT},
  {name: 'costs-empty', query: 'data=empty', steps: costs, height: FULL_HEIGHT},
  {
    name: 'costs-extreme',
    query: 'data=extreme',
    steps: costs,
    height: FULL_HEIGHT,
  },
  {name: 'costs-running-high', steps: [...costs, ...createBudgetSteps('7000')]},
  {name: 'costs-over-budget', steps: [...costs, ...createBudgetSteps('1000')]},
  {name: 'costs-no-budget', steps: [...costs, ...createBudgetSteps('')]},
  {name: 'costs-past', steps: pastMonth, height: FULL_HEIGHT},
  {
    name: 'costs-past-over-budget',
    steps: [...pastMonth, ...createBudgetSteps('1000')],
  },
  {name: 'costs-past-empty', query: 'data=empty', steps: pastMonth},
  {name: 'costs-future', steps: futureMonth, height: FULL_HEIGHT},
  {
    name: 'costs-future-budget',
    steps: [...futureMonth, ...createBudgetSteps('9000')],
  },
  {name: 'costs-month-sheet', steps: monthSheet},
  {name: 'costs-month-sheet-years', steps: [...monthSheet, /^Year:/]},
  {name: 'costs-budget-sheet', steps: [...futureMonth, 'Set budget']},
  {
    name: 'costs-budget-sheet-error',
    steps: [...costs, ...createBudgetSteps('1.250')],
  },
  {
    name: 'costs-budget-sheet-failed',
    query: 'storage=failing',
    steps: [...costs, ...createBudgetSteps('9000')],
  },
  {
    name: 'costs-budget-sheet-extreme',
    query: 'data=extreme',
    steps: [...futureMonth, 'Set budget', /^Same as/],
  },
  {name: 'costs-ranking', steps: ranking},
  {name: 'costs-ranking-extreme', query: 'data=extreme', steps: ranking},
  {
    name: 'costs-ranking-empty',
    query: 'data=extreme',
    steps: [
      ...ranking,
      ...createReopenSteps(/WZ-1042/, /^Spring change/),
      ...createReopenSteps(/WZ-2210/, /^Punch change/),
    ],
  },
];
