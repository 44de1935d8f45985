import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Month } from '@/lib/kakeibo/calendar';

import type { PlanFormValues } from '../forms/planFormValues';
import type { StepDraft } from '../forms/useStepForm';

type WizardDraft = StepDraft<PlanFormValues>;

const initialState: Partial<Record<Month, WizardDraft>> = {};

export const wizardDraftSlice = createSlice({
  name: 'wizardDrafts',
  initialState,
  reducers: {
    storeDraft(drafts, action: PayloadAction<{ month: Month; draft: WizardDraft }>) {
      drafts[action.payload.month] = action.payload.draft;
    },
    discardDraft(drafts, action: PayloadAction<Month>) {
      delete drafts[action.payload];
    },
  },
  selectors: {
    selectDraft: (drafts, month: Month) => drafts[month],
  },
});

export const { storeDraft, discardDraft } = wizardDraftSlice.actions;
export const { selectDraft } = wizardDraftSlice.selectors;
