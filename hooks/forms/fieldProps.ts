import type { FormikProps } from 'formik';

export type Form<Values> = Pick<FormikProps<Values>, 'values' | 'getFieldMeta' | 'setFieldValue'>;

/** Returns the field's error once a submit has touched it, so typing "12," is not an error yet. */
export function getFieldError<Values>(form: Form<Values>, path: string): string | undefined {
  const { touched, error } = form.getFieldMeta(path);
  return touched ? error : undefined;
}

export function getTextFieldProps<Values>(form: Form<Values>, path: string) {
  return {
    value: form.getFieldMeta<string>(path).value,
    error: getFieldError(form, path),
    onChangeText: (text: string) => void form.setFieldValue(path, text),
  };
}
