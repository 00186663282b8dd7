import type { TFunction } from 'i18next';
import { describeFieldError } from '../i18n/describeFieldError';
import type { FormDraft } from '../stores/editor/FormDraft';

type DraftFieldProps = {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** Returns the props that connect a `TextField` to `field` of `draft`. Call it in an observer. */
export function bindDraftField<Values extends object>(
  t: TFunction,
  draft: FormDraft<Values>,
  field: keyof Values,
): DraftFieldProps {
  const error = draft.errors[field];
  return {
    value: draft.texts[field] ?? '',
    error: error ? describeFieldError(t, error) : null,
    onChangeText: (text) => draft.setText(field, text),
    onBlur: () => draft.commitTexts(),
  };
}
