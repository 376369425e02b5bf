import type {View} from './view';

const firstTool = [
  'Add first tool',
  {fields: {'Tool number': 'WZ-1', 'Service interval': '100000'}},
  'Save tool',
  /^Tool saved/,
];
const scrappedTool = [
  ...firstTool,
  /^Status/,
  {option: /^Scrapped/},
  'Mark as scrapped',
  /^Tool scrapped/,
];
const signals = [/^Signals/];

export const overviewViews: View[] = [
  {name: 'overview', steps: [], height: 900},
  {name: 'overview-empty', query: 'data=empty', steps: []},
  {name: 'overview-extreme', query: 'data=extreme', steps: [], height: 1000},
  {
    name: 'overview-first-tool',
    query: 'data=empty',
    steps: [...firstTool, 'Back'],
  },
  {
    name: 'overview-all-scrapped',
    query: 'data=empty',
    steps: [...scrappedTool, 'Back'],
  },
  {name: 'signals', steps: signals, height: 1000},
  {name: 'signals-empty', query: 'data=empty', steps: signals},
  {
    name: 'signals-extreme',
    query: 'data=extreme',
    steps: signals,
    height: 1900,
  },
  {
    name: 'signals-acknowledged',
    steps: [...signals, {option: /^Acknowledged/}],
  },
  {name: 'signals-no-open-warning', steps: [...signals, 'Acknowledge all']},
  {
    name: 'signals-none-acknowledged',
    query: 'data=extreme',
    steps: [...signals, {option: /^Acknowledged/}],
    height: 1000,
  },
  {
    name: 'signals-failed',
    query: 'storage=failing',
    steps: [...signals, /^Acknowledge:/],
  },
];
