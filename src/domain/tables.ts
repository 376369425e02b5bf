import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import {compareStrings} from '../utils/text';
import type {Month} from './dates';

/**
 * Rows grouped by month. A change replaces only its own month's array, so
 * selectors and storage skip the other months by reference.
 */
export type MonthlyTable<Row> = Record<Month, Row[]>;

interface Identified {
  id: string;
}

export type RowsById<Row> = ReadonlyMap<string, Row>;

export function indexById<Row extends Identified>(
  rows: readonly Row[],
): RowsById<Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/** Follows a reference between records. The delete rules keep every reference intact. */
export function getReferencedRow<Row>(
  rowsById: RowsById<Row>,
  id: string,
): Row {
  const row = rowsById.get(id);
  if (!row) {
    throw new Error(`Referenced row ${id} does not exist`);
  }
  return row;
}

/** Immer skips a frozen array. Otherwise it would visit every row of a reducer's result. */
export function freezeRows<Row>(rows: Row[]): Row[] {
  Object.freeze(rows);
  return rows;
}

/** Replaces the row with the same id, or appends `row`. */
export function upsertRow<Row extends Identified>(
  rows: readonly Row[],
  row: Row,
): Row[] {
  const index = rows.findIndex(candidate => candidate.id === row.id);
  const nextRows = [...rows];
  nextRows[index === -1 ? rows.length : index] = row;
  return freezeRows(nextRows);
}

export function removeRow<Row extends Identified>(
  rows: readonly Row[],
  id: string,
): Row[] {
  return freezeRows(rows.filter(row => row.id !== id));
}

export function upsertMonthlyRow<Row extends Identified>(
  table: MonthlyTable<Row>,
  month: Month,
  row: Row,
): MonthlyTable<Row> {
  return {...table, [month]: upsertRow(table[month] ?? [], row)};
}

/** Removes the row, and `month` itself if that was its last row. */
export function removeMonthlyRow<Row extends Identified>(
  table: MonthlyTable<Row>,
  month: Month,
  id: string,
): MonthlyTable<Row> {
  const rows = removeRow(table[month] ?? [], id);
  return rows.length > 0 ? {...table, [month]: rows} : omit(table, month);
}

/** Calls `transform` for each month of `table`, newest first. */
export function mapMonths<Row, Result>(
  table: MonthlyTable<Row>,
  transform: (rows: readonly Row[], month: Month) => Result,
): Result[] {
  return Object.entries(table)
    .sort(([left], [right]) => compareStrings(right, left))
    .map(([month, rows]) => transform(rows, month));
}

/** Searches the newest month first, where nearly all edits happen. */
export function findMonthlyRow<Row extends Identified>(
  table: MonthlyTable<Row>,
  id: string,
): Row | undefined {
  for (const rows of mapMonths(table, monthRows => monthRows)) {
    const row = rows.find(candidate => candidate.id === id);
    if (row) {
      return row;
    }
  }
  return undefined;
}

export function countMonthlyRows(table: MonthlyTable<unknown>): number {
  return sumBy(Object.values(table), rows => rows.length);
}

/** Compares by reference, row by row. */
export function areRowsIdentical(
  left: readonly unknown[],
  right: readonly unknown[] | undefined,
): boolean {
  return (
    left === right ||
    (left.length === right?.length &&
      left.every((row, index) => row === right[index]))
  );
}
