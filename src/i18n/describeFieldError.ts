import type { TFunction } from 'i18next';
import type { FieldError } from '../domain/talk/FieldResult';
import { formatDuration } from '../domain/time/formatDuration';

export function describeFieldError(t: TFunction, error: FieldError): string {
  switch (error.code) {
    case 'tooLong':
      return t('editor.errors.tooLong', { limit: error.maxLength });
    case 'durationRange':
      return t('editor.errors.durationRange', {
        min: formatDuration(error.minSec),
        max: formatDuration(error.maxSec),
      });
    case 'integerRange':
      return t('editor.errors.integerRange', { min: error.min, max: error.max });
    default:
      return t(`editor.errors.${error.code}`);
  }
}
