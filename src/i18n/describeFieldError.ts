import type { TFunction } from 'i18next';
import type { FieldError } from '../domain/talk/FieldResult';
import { formatDuration } from '../domain/time/formatDuration';

export function describeFieldError(t: TFunction, error: FieldError): string {
  if (error.code === 'tooLong') return t('editor.errors.tooLong', { limit: error.maxLength });
  if (error.code === 'integerRange') {
    return t('editor.errors.integerRange', { min: error.min, max: error.max });
  }
  if (error.code === 'durationRange') {
    return t('editor.errors.durationRange', {
      min: formatDuration(error.minSec),
      max: formatDuration(error.maxSec),
    });
  }
  return t(`editor.errors.${error.code}`);
}
