import type {LocalDate, Month, Timestamp} from './dates';

// These types are the stored format. A change needs a migration; see docs/storage.md.

export const TOOL_STATUSES = [
  'operating',
  'service',
  'idle',
  'scrapped',
] as const;
export type ToolStatus = (typeof TOOL_STATUSES)[number];

export interface Tool {
  id: string;
  number: string;
  pressLine: string;
  customer: string;
  location: string;
  cavities: number;
  steel: string;
  commissionedOn: LocalDate | null;
  status: ToolStatus;
  baseLifetimeStrikes: number;
  baseSinceService: number;
  serviceInterval: number;
  warningLimit: number;
  createdAt: Timestamp;
}

export const SHIFTS = ['A', 'B', 'C'] as const;
export type Shift = (typeof SHIFTS)[number];

export interface JournalEntry {
  id: string;
  toolId: string;
  date: LocalDate;
  shift: Shift;
  operator: string;
  strikes: number;
  goodParts: number;
  scrap: number;
  /** The shift ran before a service on the same date, but was logged after it. */
  isBeforeService: boolean;
  createdAt: Timestamp;
}

export const ORDER_TYPES = [
  'inspection',
  'grinding',
  'polishing',
  'repair',
  'punchChange',
  'springChange',
  'lubrication',
] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export type OrderState = 'planned' | 'inProgress' | 'done' | 'cancelled';

export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
}

export interface PartLine {
  id: string;
  partId: string;
  qty: number;
  /** Set on completion and kept on reopening. */
  unitPriceAtDrawCents: number | null;
}

export interface Order {
  id: string;
  toolId: string;
  type: OrderType;
  resetting: boolean;
  state: OrderState;
  plannedOn: LocalDate;
  technician: string;
  downtimeHours: number;
  labourCostCents: number;
  checklist: ChecklistItem[];
  partLines: PartLine[];
  /** Set on completion and kept on reopening. */
  completedAt: Timestamp | null;
  /** The local date of `completedAt`, stored so that a time zone change moves no history. */
  completionDate: LocalDate | null;
  partsDrawn: boolean;
  createdAt: Timestamp;
}

export interface DoneOrder extends Order {
  state: 'done';
  completedAt: Timestamp;
  completionDate: LocalDate;
}

export interface Part {
  id: string;
  name: string;
  articleNo: string;
  stock: number;
  reorderPoint: number;
  unitPriceCents: number;
  location: string;
  isDiscontinued: boolean;
}

export interface Purchase {
  id: string;
  partId: string;
  qty: number;
  unitPriceCents: number;
  date: LocalDate;
}

export interface Budget {
  month: Month;
  amountCents: number;
}

export interface Acknowledgement {
  /** The signal key, `type:id`. */
  key: string;
  acknowledgedAt: Timestamp;
}

export interface Settings {
  currency: string;
  highScrapPct: number;
  longDowntimeH: number;
  paceTolerancePct: number;
}
