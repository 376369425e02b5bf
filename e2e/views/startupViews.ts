import type {View} from './view';

export const startupViews: View[] = [
  {name: 'startup-loading', query: 'data=empty&storage=pending', steps: []},
  {
    name: 'startup-unreadable',
    query: 'data=empty&storage=unreadable',
    steps: [],
  },
  {name: 'startup-newer', query: 'data=empty&storage=newer', steps: []},
  {name: 'startup-damaged', query: 'data=empty&storage=damaged', steps: []},
  {
    name: 'startup-erase',
    query: 'data=empty&storage=damaged',
    steps: ['Erase and start over'],
  },
];
