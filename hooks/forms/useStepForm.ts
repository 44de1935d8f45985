import { useFormik, type FormikValues } from 'formik';
import { useState } from 'react';
import type { AnyObjectSchema } from 'yup';

import { useFormExit } from './useFormExit';

/** The current step, and every step's values as of the last step change. */
export type StepDraft<Values> = { stepIndex: number; values: Values };

type Step<Values, Name> = { name: Name; fields: readonly (keyof Values & string)[] };

type Config<Values, Name> = {
  steps: readonly Step<NoInfer<Values>, Name>[];
  schema: AnyObjectSchema;
  draft: StepDraft<Values>;
  onDraftChange: (draft: StepDraft<Values>) => void;
  /** Stores unfinished values at each Next. Without it, nothing is stored before Finish. */
  saveProgress?: (values: Values) => Promise<void>;
  /** Resolves to false if the user declined a question and nothing was stored. */
  finishForm: (values: Values) => Promise<boolean>;
  onFinished: () => void;
};

/** Drives a form that is validated and stored one step at a time. */
export function useStepForm<Values extends FormikValues, Name extends string>(
  config: Config<Values, Name>,
) {
  const { steps, schema, draft, onDraftChange, saveProgress, finishForm, onFinished } = config;
  const { stepIndex } = draft;
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside the ${steps.length} steps`);

  const [savedValues, setSavedValues] = useState(draft.values);

  const form = useFormik({
    initialValues: draft.values,
    validationSchema: schema.pick(step.fields),
    // Resolves `submitForm` with the values. It resolves to undefined if they are invalid.
    onSubmit: async (values) => values,
  });
  const { runFormAction, leaveForm } = useFormExit(
    JSON.stringify(form.values) !== JSON.stringify(savedValues),
  );

  function changeStep(newStepIndex: number, values: Values): void {
    form.resetForm({ values });
    onDraftChange({ stepIndex: newStepIndex, values });
  }

  /** Back does not validate, so a later step may hold values that cannot be stored yet. */
  function revertInvalidFields(values: Values): Values {
    const invalidFields = steps
      .flatMap(({ fields }) => fields)
      .filter((field) => !schema.pick([field]).isValidSync(values));
    return {
      ...values,
      ...Object.fromEntries(invalidFields.map((field) => [field, savedValues[field]])),
    };
  }

  async function submitStep(): Promise<void> {
    const values: Values | undefined = await form.submitForm();
    if (!values) return;

    if (stepIndex === steps.length - 1) {
      if (await finishForm(values)) leaveForm(onFinished);
      return;
    }
    if (saveProgress) {
      const storableValues = revertInvalidFields(values);
      await saveProgress(storableValues);
      setSavedValues(storableValues);
    }
    changeStep(stepIndex + 1, values);
  }

  return {
    form,
    stepName: step.name,
    stepProps: {
      stepIndex,
      stepCount: steps.length,
      submitCount: form.submitCount,
      onBack: () => runFormAction(async () => changeStep(stepIndex - 1, form.values)),
      onNext: () => runFormAction(submitStep),
    },
  };
}
