import type { FieldError } from './FieldResult';

/** The typed text of the fields that are being edited. */
export type FormTexts<Values> = Partial<Record<keyof Values, string>>;

/** `values` is always valid: a field that has an error keeps its initial value. */
export type FormResult<Values> = {
  values: Values;
  errors: Partial<Record<keyof Values, FieldError>>;
};
