/** The largest accepted values. The storage chunk sizes depend on the text and list limits. */
export const LIMITS = {
  cavities: 64,
  entryStrikes: 10_000_000,
  counter: 9_999_999_999,
  quantity: 99_999,
  moneyCents: 9_999_999_999,
  hours: 9_999,
  percentage: 100,
  textLength: 100,
  currencyLength: 4,
  checklistItemCount: 50,
  partLineCount: 50,
} as const;
