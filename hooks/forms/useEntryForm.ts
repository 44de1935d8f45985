import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  findEntryDateIssue,
  isCategoryMissing,
  MAX_NOTE_LENGTH,
  type Entry,
  type EntryInput,
} from '@/lib/kakeibo/entry';
import type { Day } from '@/lib/kakeibo/calendar';

import { useEntryWrites } from '../useEntryWrites';
import { useFormats } from '../useFormats';
import { useToday } from '../useToday';
import { createStringSchema, useFieldSchemas } from './useFieldSchemas';
import { useFormExit } from './useFormExit';

export type EntryFormValues = Omit<EntryInput, 'amountMinor'> & { amountText: string };

function createEmptyValues(date: Day): EntryFormValues {
  return { type: 'expense', amountText: '', category: null, date, note: '', tagIds: [] };
}

type Options = { entry?: Entry; initialDate?: Day };

/** Edits `entry`, or creates one on `initialDate`, which defaults to today. */
export function useEntryForm({ entry, initialDate }: Options) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatAmountInput } = useFormats();
  const { readAmount, createAmountSchema, createTextSchema } = useFieldSchemas();
  const { saveWithUndo, deleteWithConfirmation } = useEntryWrites();
  const amountOptions = { existingAmountsMinor: entry ? [entry.amountMinor] : [] };

  function toFormValues({
    type,
    amountMinor,
    category,
    date,
    note,
    tagIds,
  }: EntryInput): EntryFormValues {
    return { type, amountText: formatAmountInput(amountMinor), category, date, note, tagIds };
  }

  const form = useFormik({
    initialValues: entry ? toFormValues(entry) : createEmptyValues(initialDate ?? today),
    validationSchema: object({
      amountText: createAmountSchema(amountOptions),
      category: string()
        .nullable()
        .test(
          'required',
          t('validation.chooseCategory'),
          (_category, { parent }) => !isCategoryMissing(parent),
        ),
      date: createStringSchema((date) => {
        const issue = findEntryDateIssue(date, today);
        return issue && t(`validation.date.${issue}`);
      }),
      note: createTextSchema(MAX_NOTE_LENGTH),
    }),
    // Resolves `submitForm` with the entry. It resolves to undefined if the values are invalid.
    onSubmit: async ({ amountText, ...fields }) => ({
      ...fields,
      amountMinor: readAmount(amountText, amountOptions),
    }),
  });
  const { runFormAction, leaveForm } = useFormExit(form.dirty);

  // Depends on `setValues` rather than `form`, so typing does not re-render the suggestions.
  const { setValues } = form;
  function applySuggestion(suggestion: Entry): void {
    void setValues(({ date }) => ({ ...toFormValues(suggestion), date }));
  }

  function submitEntry(handleInput: (input: EntryInput) => Promise<void>): void {
    runFormAction(async () => {
      const input: EntryInput | undefined = await form.submitForm();
      if (input) await handleInput(input);
    });
  }

  return {
    form,
    amountOptions,

    applySuggestion,

    saveAndClose: () =>
      submitEntry(async (input) => {
        if (await saveWithUndo(input, entry?.id)) leaveForm();
      }),

    saveAndReset: (onReset: () => void) =>
      submitEntry(async (input) => {
        if (!(await saveWithUndo(input))) return;
        form.resetForm({ values: createEmptyValues(input.date) });
        onReset();
      }),

    /** Saves the values shown as a new entry dated today, and leaves the edited entry as it was. */
    saveCopyForToday: () =>
      submitEntry(async (input) => {
        if (await saveWithUndo({ ...input, date: today })) leaveForm();
      }),

    deleteAndClose: (entryId: string) =>
      runFormAction(async () => {
        if (await deleteWithConfirmation(entryId)) leaveForm();
      }),
  };
}
