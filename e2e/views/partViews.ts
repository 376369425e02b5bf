import type {View} from './view';

const list = [{tab: 'Parts'}];
const detail = [...list, /^Die spring/];
const emptyStockDetail = [...list, /^Piercing punch/];
const discontinuedList = [...list, {option: /^Discontinued/}];
const discontinuedDetail = [...discontinuedList, /^Pilot pin/];
const menu = [...detail, 'More actions'];
const restock = [...list, /^Restock/];
const filledRestock = [
  ...restock,
  {fields: {'Unit price': '39,5', Quantity: '10'}},
];
const newPart = [
  ...list,
  'Add first part',
  {fields: {Name: 'Ejector pin Ø4', Stock: '12'}},
];
const purchases = [{tab: 'Costs'}, /^Stock purchases/];

export const partViews: View[] = [
  {name: 'parts', steps: list},
  {name: 'parts-all', steps: list, height: 2300},
  {name: 'parts-empty', query: 'data=empty', steps: list},
  {name: 'parts-extreme', query: 'data=extreme', steps: list},
  {name: 'parts-no-match', steps: [...list, {search: 'Cam unit'}]},
  {name: 'parts-discontinued', steps: discontinuedList},
  {name: 'parts-sort', steps: [...list, 'Sort']},
  {name: 'part-restock', steps: filledRestock},
  {
    name: 'part-restock-extreme',
    query: 'data=extreme',
    steps: [...restock, {fields: {Quantity: '99999'}}],
  },
  {
    name: 'part-restock-errors',
    steps: [
      ...restock,
      {fields: {Quantity: '0', 'Unit price': '1.250'}},
      'Save purchase',
    ],
  },
  {
    name: 'part-restock-failed',
    query: 'storage=failing',
    steps: [...filledRestock, 'Save purchase'],
  },
  {
    name: 'part-restock-discard',
    steps: [...filledRestock, page => page.mouse.click(20, 20)],
  },
  {name: 'part-detail', steps: detail},
  {name: 'part-detail-shortage', steps: emptyStockDetail, height: 1200},
  {
    name: 'part-detail-extreme',
    query: 'data=extreme',
    steps: emptyStockDetail,
    height: 1500,
  },
  {
    name: 'part-detail-new',
    query: 'data=empty',
    steps: [...newPart, 'Save part'],
  },
  {name: 'part-detail-discontinued', steps: discontinuedDetail},
  {name: 'part-menu', steps: menu},
  {name: 'part-discontinue', steps: [...menu, /^Discontinue/]},
  {name: 'part-delete-refused', steps: [...menu, /^Delete/]},
  {
    name: 'part-delete-refused-discontinued',
    steps: [...discontinuedDetail, 'More actions', /^Delete/],
  },
  {
    name: 'part-delete',
    query: 'data=empty',
    steps: [...newPart, 'Save part', 'More actions', /^Delete/],
  },
  {name: 'part-form-new', steps: [...list, 'Add part']},
  {
    name: 'part-form',
    steps: [...detail, 'Edit part', {fields: {Stock: '9', Location: 'Shelf'}}],
    height: 1100,
  },
  {
    name: 'part-form-extreme',
    query: 'data=extreme',
    steps: [...emptyStockDetail, 'Edit part'],
    height: 1000,
  },
  {
    name: 'part-form-errors',
    steps: [
      ...list,
      'Add part',
      {fields: {Stock: '-5', 'Reorder point': '100000', 'Unit price': '1.250'}},
      'Save part',
    ],
    height: 1100,
  },
  {
    name: 'part-form-discard',
    query: 'data=empty',
    steps: [...newPart, 'Close'],
  },
  {name: 'part-purchase', steps: [...emptyStockDetail, /^Purchase/]},
  {
    name: 'part-purchase-delete',
    steps: [...detail, 'Restock', 'Save purchase', /^Purchase Today/, 'Delete'],
  },
  {
    name: 'part-purchase-delete-shortage',
    steps: [...emptyStockDetail, /^Purchase/, 'Delete'],
  },
  {
    name: 'part-purchase-delete-extreme',
    query: 'data=extreme',
    steps: [...emptyStockDetail, /^Purchase/, 'Delete'],
  },
  {name: 'part-purchases', steps: purchases},
  {name: 'part-purchases-empty', query: 'data=empty', steps: purchases},
  {name: 'part-purchases-extreme', query: 'data=extreme', steps: purchases},
  {
    name: 'part-purchases-sheet-extreme',
    query: 'data=extreme',
    steps: [...purchases, /^Piercing punch/],
  },
];
