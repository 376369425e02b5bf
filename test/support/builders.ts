import type {EntryFields} from '../../src/domain/journal/entryRules';
import type {OrderFields} from '../../src/domain/orders/orderFields';
import type {PartFields} from '../../src/domain/parts/partRules';
import type {ToolFields} from '../../src/domain/tools/toolRules';
import {TODAY} from './clock';

// Valid command inputs. They refer to tool `T1` and part `P1` unless overridden.

export function buildTool(overrides: Partial<ToolFields> = {}): ToolFields {
  return {
    number: 'T1',
    pressLine: '',
    customer: '',
    location: '',
    cavities: 1,
    steel: '',
    commissionedOn: null,
    status: 'operating',
    baseLifetimeStrikes: 0,
    baseSinceService: 0,
    serviceInterval: 100_000,
    warningLimit: 90_000,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<EntryFields> = {}): EntryFields {
  return {
    toolId: 'T1',
    date: TODAY,
    shift: 'A',
    operator: '',
    strikes: 1000,
    goodParts: 0,
    scrap: 0,
    isBeforeService: false,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<OrderFields> = {}): OrderFields {
  return {
    toolId: 'T1',
    type: 'grinding',
    resetting: true,
    plannedOn: TODAY,
    technician: '',
    downtimeHours: 0,
    labourCostCents: 0,
    checklist: [],
    partLines: [],
    ...overrides,
  };
}

export function buildPart(overrides: Partial<PartFields> = {}): PartFields {
  return {
    name: 'Punch',
    articleNo: '',
    stock: 10,
    reorderPoint: 2,
    unitPriceCents: 3000,
    location: '',
    isDiscontinued: false,
    ...overrides,
  };
}

export function buildPurchase(overrides = {}) {
  return {
    partId: 'P1',
    qty: 5,
    unitPriceCents: 3000,
    shouldUpdatePartPrice: true,
    ...overrides,
  };
}
