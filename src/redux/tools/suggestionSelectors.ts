import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {isActiveTool} from '../../domain/tools/toolRules';
import {compareNaturally, listDistinctTexts} from '../../utils/text';
import {selectRecentToolIds} from '../journal/suggestionSelectors';
import type {RootState} from '../types';
import {selectTools} from './selectors';

/** The values that earlier tools use, those of the newest tool first. */
export const selectToolSuggestions = createSelector([selectTools], tools => {
  const listValues = (
    field: 'pressLine' | 'customer' | 'location' | 'steel',
  ): string[] => listDistinctTexts(tools.map(tool => tool[field]).reverse());
  return {
    pressLine: listValues('pressLine'),
    customer: listValues('customer'),
    location: listValues('location'),
    steel: listValues('steel'),
  };
});

export const selectToolsByNumber = createSelector([selectTools], tools =>
  [...tools].sort((left, right) => compareNaturally(left.number, right.number)),
);

/** The tools that can take a new entry or order: the last logged first, then the rest by number. */
export const selectAssignableTools = createSelector(
  [selectToolsByNumber, selectRecentToolIds],
  (tools, recentToolIds) => {
    const rankById = new Map(
      recentToolIds.map((toolId, rank) => [toolId, rank]),
    );
    return sortBy(
      tools.filter(isActiveTool),
      tool => rankById.get(tool.id) ?? Infinity,
    );
  },
);

export const selectHasAssignableTool = (state: RootState): boolean =>
  selectTools(state).some(isActiveTool);
