import {buildPart} from '../../../test/support/builders';
import {estimateOrderCostCents} from './orderCosts';

const partsById = new Map([['P1', buildPart({unitPriceCents: 4000})]]);

test.each([
  ['the current price before the draw', null, 10_000 + 2 * 4000],
  ['the draw price after the draw', 3000, 10_000 + 2 * 3000],
  ['a draw price of 0 as it is', 0, 10_000],
])(
  'estimateOrderCostCents uses %s',
  (_description, unitPriceAtDrawCents, expected) => {
    const order = {
      labourCostCents: 10_000,
      partLines: [{partId: 'P1', qty: 2, unitPriceAtDrawCents}],
    };

    expect(estimateOrderCostCents(order, partsById)).toBe(expected);
  },
);
