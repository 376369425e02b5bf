import type {Settings} from '../../domain/records';
import {applySettingsChanges} from '../../domain/settings';
import {commitChange} from '../commit';
import type {Command} from '../types';
import {selectSettings} from './selectors';
import {settingsSaved} from './slice';

export function updateSettings(changes: Partial<Settings>): Command {
  return commitChange(state => [
    settingsSaved(applySettingsChanges(selectSettings(state), changes)),
  ]);
}
