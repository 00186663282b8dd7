import { formatDuration } from '../time/formatDuration';
import type { FormResult, FormTexts } from './FormResult';
import { MAX_TITLE_LENGTH, type Talk } from './Talk';
import { validateDuration } from './validateDuration';
import { validateFields } from './validateFields';
import { validateName } from './validateName';

export type TalkFormValues = Pick<Talk, 'title' | 'targetSec'>;

export function formatTalkForm(values: TalkFormValues): FormTexts<TalkFormValues> {
  return { title: values.title, targetSec: formatDuration(values.targetSec) };
}

export function validateTalkForm(
  initialValues: TalkFormValues,
  texts: FormTexts<TalkFormValues>,
): FormResult<TalkFormValues> {
  return validateFields(initialValues, texts, {
    title: (text) => validateName(text, MAX_TITLE_LENGTH),
    targetSec: validateDuration,
  });
}
