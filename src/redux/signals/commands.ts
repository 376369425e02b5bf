import {rejectChange} from '../../domain/validation';
import {commitChange} from '../commit';
import type {Command} from '../types';
import {selectActiveWarningKeys} from './selectors';
import {acknowledgementsAdded} from './slice';

/** Acknowledges all of `keys`, or none if one of them is not an active warning. */
export function acknowledgeWarning(keys: readonly string[]): Command {
  return commitChange((state, clock) => {
    const activeKeys = selectActiveWarningKeys(state);
    if (!keys.every(key => activeKeys.has(key))) {
      rejectChange(
        'invalidState',
        'Only an active warning can be acknowledged.',
      );
    }
    return [
      acknowledgementsAdded(
        keys.map(key => ({key, acknowledgedAt: clock.now})),
      ),
    ];
  });
}
