import type {View} from './view';

const settings = ['Settings'];
const eraseDialog = [...settings, 'Erase all data'];

export const settingsViews: View[] = [
  {name: 'settings', steps: settings, height: 1000},
  {name: 'settings-empty', query: 'data=empty', steps: settings},
  {
    name: 'settings-extreme',
    query: 'data=extreme',
    steps: [
      ...settings,
      {fields: {'Long downtime': '9998.99', 'High scrap': '99.99'}},
    ],
  },
  {
    name: 'settings-errors',
    steps: [
      ...settings,
      {option: 'Other'},
      {
        fields: {
          'High scrap': '101',
          'Long downtime': '1.250',
          'Budget pace': '',
        },
      },
      'Save settings',
    ],
    height: 1200,
  },
  {name: 'settings-discard', steps: [...settings, {option: '$'}, 'Close']},
  {name: 'settings-erase', steps: eraseDialog},
  {
    name: 'settings-erase-failed',
    query: 'storage=failing',
    steps: [...eraseDialog, 'Erase everything'],
  },
  {
    name: 'settings-erased',
    steps: [...settings, {option: '$'}, 'Erase all data', 'Erase everything'],
  },
];
