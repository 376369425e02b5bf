import {createSelector} from '@reduxjs/toolkit';
import type {Tool} from '../../domain/records';
import {indexById} from '../../domain/tables';
import type {RootState} from '../types';

export const selectTools = (state: RootState): Tool[] => state.archive.tools;

export const selectToolsById = createSelector([selectTools], tools =>
  indexById(tools),
);

export const selectTool = (
  state: RootState,
  toolId: string,
): Tool | undefined => selectToolsById(state).get(toolId);
