import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryFilter } from '@/lib/kakeibo/entryFilter';

const initialState: EntryFilter = {};

export const entryFilterSlice = createSlice({
  name: 'entryFilter',
  initialState,
  reducers: {
    replaceFilter: (_filter, action: PayloadAction<EntryFilter>) => action.payload,
  },
  selectors: {
    selectFilter: (filter) => filter,
  },
});

export const { replaceFilter } = entryFilterSlice.actions;
export const { selectFilter } = entryFilterSlice.selectors;
