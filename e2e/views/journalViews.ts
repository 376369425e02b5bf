import {getButton, swipeElement} from '../support/actions';
import type {View} from './view';

const list = [{tab: 'Journal'}];
const swipedRow = [
  ...list,
  page => swipeElement(getButton(page, /^WZ-0877/), {deltaX: -160}),
];
const picker = [...list, 'Log strikes'];
const form = [...picker, {option: /WZ-2210/}, {option: 'B'}];

export const journalViews: View[] = [
  {name: 'journal', steps: list},
  {name: 'journal-empty', query: 'data=empty', steps: list},
  {name: 'journal-extreme', query: 'data=extreme', steps: list},
  {name: 'journal-swiped', steps: swipedRow},
  {name: 'journal-undo', steps: [...swipedRow, 'Delete']},
  {name: 'journal-month-filter', steps: [...list, 'Any month']},
  {
    name: 'journal-no-match',
    query: 'data=extreme',
    steps: [...list, 'All shifts', {option: 'Shift C'}],
  },
  {
    name: 'journal-of-tool',
    steps: [{tab: 'Tools'}, /WZ-2210/, 'All journal entries'],
  },
  {name: 'entry-tool-picker', steps: picker},
  {name: 'entry-tool-picker-no-match', steps: [...picker, {search: 'WZ-99'}]},
  {name: 'entry-tool-required', query: 'data=empty', steps: picker},
  {
    name: 'entry-form',
    steps: [...form, {fields: {Strikes: '6000', Scrap: '144'}}],
  },
  {
    name: 'entry-form-errors',
    steps: [
      ...form,
      {fields: {Strikes: '100', 'Good parts': '190', Scrap: '20'}},
      'Save entry',
    ],
  },
  {
    name: 'entry-form-failed',
    query: 'storage=failing',
    steps: [...form, {fields: {Strikes: '6000'}}, 'Save entry'],
  },
  {name: 'entry-form-edit', steps: [...list, /^WZ-0877/]},
  {
    name: 'entry-form-extreme',
    query: 'data=extreme',
    steps: [...list, /^WZ-1042/],
    height: 1100,
  },
];
