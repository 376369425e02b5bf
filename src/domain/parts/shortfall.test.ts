import {buildPart} from '../../../test/support/builders';
import {calculateShortfallQty} from './shortfall';

test.each([
  {stock: 5, demandQty: 4, expectedQty: 0},
  {stock: 4, demandQty: 4, expectedQty: 0},
  {stock: 1, demandQty: 4, expectedQty: 3},
  {stock: -2, demandQty: 4, expectedQty: 6},
  {stock: -2, demandQty: 0, expectedQty: 0},
])(
  'returns $expectedQty for stock $stock and demand $demandQty',
  ({stock, demandQty, expectedQty}) => {
    const part = {id: 'P1', ...buildPart({stock})};
    expect(calculateShortfallQty(part, demandQty)).toBe(expectedQty);
  },
);
