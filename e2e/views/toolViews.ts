import type {View} from './view';

const list = [{tab: 'Tools'}];
const detail = [...list, /WZ-2210/];
const menu = [...detail, 'More actions'];
const newTool = [
  ...list,
  'Add first tool',
  {fields: {'Tool number': 'WZ-1', 'Service interval': '100000'}},
];

export const toolViews: View[] = [
  {name: 'tools', steps: list},
  {name: 'tools-empty', query: 'data=empty', steps: list},
  {name: 'tools-extreme', query: 'data=extreme', steps: list},
  {name: 'tools-no-match', steps: [...list, {search: 'WZ-99'}]},
  {name: 'tools-scrapped', steps: [...list, {option: /^Scrapped/}]},
  {name: 'tools-sort', steps: [...list, 'Sort']},
  {name: 'tool-detail', steps: detail, height: 1950},
  {
    name: 'tool-detail-extreme',
    query: 'data=extreme',
    steps: [...list, /WZ-1042/],
    height: 2400,
  },
  {
    name: 'tool-detail-new',
    query: 'data=empty',
    steps: [...newTool, 'Save tool'],
    height: 1400,
  },
  {
    name: 'tool-detail-scrapped',
    steps: [...list, {option: /^Scrapped/}, /WZ-0230/],
  },
  {name: 'tool-count-breakdown', steps: [...detail, 'How this is counted']},
  {name: 'tool-menu', steps: menu},
  {name: 'tool-status', steps: [...detail, /^Status/]},
  {name: 'tool-scrap', steps: [...detail, /^Status/, {option: /^Scrapped/}]},
  {name: 'tool-delete-refused', steps: [...menu, /^Delete/]},
  {
    name: 'tool-delete-refused-extreme',
    query: 'data=extreme',
    steps: [...menu, /^Delete/],
  },
  {
    name: 'tool-delete',
    query: 'data=empty',
    steps: [...newTool, 'Save tool', 'More actions', /^Delete/],
  },
  {
    name: 'tool-form',
    steps: [...detail, 'Edit tool', {fields: {Customer: 'Alder Seating'}}],
    height: 1300,
  },
  {
    name: 'tool-form-extreme',
    query: 'data=extreme',
    steps: [...detail, 'Edit tool'],
    height: 1300,
  },
  {
    name: 'tool-form-errors',
    steps: [
      ...list,
      'Add tool',
      {fields: {Cavities: '65', 'Service interval': '12,5', Lifetime: '-5'}},
      'Save tool',
    ],
    height: 1300,
  },
  {name: 'tool-form-date', steps: [...detail, 'Edit tool', /^Commissioned/]},
  {
    name: 'tool-form-discard',
    query: 'data=empty',
    steps: [...newTool, 'Close'],
  },
];
