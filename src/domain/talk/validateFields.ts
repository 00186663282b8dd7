import type { FieldResult } from './FieldResult';
import type { FormResult, FormTexts } from './FormResult';

export type FieldValidators<Values> = {
  [Field in keyof Values]: (text: string) => FieldResult<Values[Field]>;
};

/** Applies each valid text of `texts` to `initialValues`, and collects the errors of the rest. */
export function validateFields<Values extends object>(
  initialValues: Values,
  texts: FormTexts<Values>,
  validators: FieldValidators<Values>,
): FormResult<Values> {
  const form: FormResult<Values> = { values: { ...initialValues }, errors: {} };
  for (const field in validators) {
    const text = texts[field];
    if (text === undefined) continue;
    const result = validators[field](text);
    if (result.ok) form.values[field] = result.value;
    else form.errors[field] = result.error;
  }
  return form;
}
