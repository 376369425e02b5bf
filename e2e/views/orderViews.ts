import type {View} from './view';

const list = [{tab: 'Orders'}];
const search = [...list, 'Search orders'];
const inProgress = [...list, /^Grinding WZ-1042/];
const planned = [...list, /^Lubrication/];
const doneList = [...list, {option: /^Done/}];
const done = [...search, {search: 'WZ-2210'}, {option: /^Done/}, /^Grinding/];
const newForm = [...list, 'New order'];
const filledForm = [
  ...newForm,
  /^Tool:/,
  {option: /WZ-2210/},
  {option: 'Grinding'},
];
const formWithoutParts = [
  ...newForm,
  'Add tool',
  {fields: {'Tool number': 'WZ-1', 'Service interval': '100000'}},
  'Save tool',
  /^Tool saved/,
];

export const orderViews: View[] = [
  {name: 'orders', steps: list},
  {name: 'orders-done', steps: doneList},
  {name: 'orders-empty', query: 'data=empty', steps: list},
  {name: 'orders-extreme', query: 'data=extreme', steps: list, height: 1400},
  {name: 'orders-search', steps: [...search, {search: 'brandt'}]},
  {name: 'orders-no-match', steps: [...search, {search: 'WZ-99'}]},
  {name: 'orders-of-tool', steps: [{tab: 'Tools'}, /WZ-2210/, 'All orders']},
  {name: 'order-detail', steps: inProgress},
  {name: 'order-detail-planned', steps: planned},
  {name: 'order-detail-done', steps: done, height: 950},
  {
    name: 'order-detail-cancelled',
    steps: [...list, {option: /^Cancelled/}, /^Polishing/],
  },
  {
    name: 'order-detail-extreme',
    query: 'data=extreme',
    steps: inProgress,
    height: 1300,
  },
  {name: 'order-start', steps: [...planned, 'Start']},
  {name: 'order-cancel', steps: [...planned, 'Cancel order']},
  {name: 'order-reopen', steps: [...done, 'Reopen']},
  {name: 'order-delete', steps: [...planned, 'Delete order']},
  {
    name: 'order-delete-done-extreme',
    query: 'data=extreme',
    steps: [...doneList, /^Punch change/, 'Delete order'],
  },
  {name: 'order-complete', steps: [...planned, 'Complete']},
  {name: 'order-complete-shortage', steps: [...inProgress, 'Complete']},
  {
    name: 'order-complete-reopened',
    steps: [...done, 'Reopen', 'Reopen order', /^Order reopened/, 'Complete'],
  },
  {
    name: 'order-complete-failed',
    query: 'storage=failing',
    steps: [...planned, 'Complete', 'Complete order'],
  },
  {
    name: 'order-complete-extreme',
    query: 'data=extreme',
    steps: [...inProgress, 'Complete'],
  },
  {name: 'order-form', steps: [...filledForm, 'Use last grinding']},
  {name: 'order-form-edit', steps: [...inProgress, 'Edit order'], height: 1750},
  {name: 'order-form-done', steps: [...done, 'Edit order'], height: 1600},
  {
    name: 'order-form-errors',
    steps: [
      ...newForm,
      'Add part',
      {option: /^Shim set/},
      {fields: {Downtime: '1,250', 'Quantity of Shim set 0.1 mm': '1.5'}},
      {fields: {Technician: ''}},
      'Save order',
    ],
    height: 1550,
  },
  {
    name: 'order-form-extreme',
    query: 'data=extreme',
    steps: [...inProgress, 'Edit order'],
    height: 1750,
  },
  {name: 'order-part-picker', steps: [...newForm, 'Add part']},
  {
    name: 'order-part-required',
    query: 'data=empty',
    steps: [...formWithoutParts, 'Add part'],
  },
  {name: 'order-tool-required', query: 'data=empty', steps: newForm},
];
