import type {
  Acknowledgement,
  Budget,
  JournalEntry,
  Order,
  Part,
  Purchase,
  Settings,
  Tool,
} from './records';
import type {MonthlyTable} from './tables';

/** Every stored record. Counters, health and signals are derived, and never part of it. */
export interface Archive {
  tools: Tool[];
  /** Grouped by the month of `date`. */
  journal: MonthlyTable<JournalEntry>;
  /** Grouped by the UTC month of `createdAt`, which no edit changes. */
  orders: MonthlyTable<Order>;
  parts: Part[];
  /** Grouped by the month of `date`. */
  purchases: MonthlyTable<Purchase>;
  budgets: Budget[];
  acknowledgements: Acknowledgement[];
  settings: Settings;
}

export const EMPTY_ARCHIVE: Archive = {
  tools: [],
  journal: {},
  orders: {},
  parts: [],
  purchases: {},
  budgets: [],
  acknowledgements: [],
  settings: {
    currency: '€',
    highScrapPct: 5,
    longDowntimeH: 8,
    paceTolerancePct: 10,
  },
};
