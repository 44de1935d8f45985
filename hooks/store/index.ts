import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { entryFilterSlice } from './entryFilterSlice';
import { wizardDraftSlice } from './wizardDraftSlice';

export function createUiStore() {
  return configureStore({ reducer: combineSlices(entryFilterSlice, wizardDraftSlice) });
}

export type UiState = ReturnType<ReturnType<typeof createUiStore>['getState']>;
