import {budgetFieldsSchema} from '../../domain/costs/budget';
import type {Month} from '../../domain/dates';
import {parseFields} from '../../domain/validation';
import {commitChange} from '../commit';
import type {Command} from '../types';
import {budgetSet} from './slice';

/** A null `amountCents` removes the month's budget. */
export function setBudget(month: Month, amountCents: number | null): Command {
  return commitChange(() => [
    budgetSet(parseFields(budgetFieldsSchema, {month, amountCents})),
  ]);
}
