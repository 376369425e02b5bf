import {calculateSegmentWidths} from './SpendBar';

test.each([
  ['draws no segment when every amount is 0', 0, 0, 0, 0, 0],
  ['scales both segments to maxCents', 300, 200, 1000, 30, 20],
  ['fills the bar with labour alone', 1000, 0, 1000, 100, 0],
  ['fills the bar with material alone', 0, 1000, 1000, 0, 100],
  [
    'keeps 1 cent of labour visible beside a huge material cost',
    1,
    1e12,
    1e12 + 1,
    2.5,
    97.5,
  ],
  [
    'keeps 1 cent of material visible beside a huge labour cost',
    1e12,
    1,
    1e12 + 1,
    97.5,
    2.5,
  ],
  ['keeps the proportions of billions', 3e11, 1e11, 8e11, 37.5, 12.5],
])(
  '%s',
  (
    _title,
    labourCostCents,
    materialCostCents,
    maxCents,
    labourPct,
    materialPct,
  ) => {
    expect(
      calculateSegmentWidths({labourCostCents, materialCostCents, maxCents}),
    ).toEqual({labourPct, materialPct});
  },
);
