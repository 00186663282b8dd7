import { replaceLoneSurrogates } from '../text/replaceLoneSurrogates';
import { formatDuration } from '../time/formatDuration';
import { getDefaultMinSec, hasDefaultMinimum } from './createSection';
import type { FieldError, FieldResult } from './FieldResult';
import type { FormResult, FormTexts } from './FormResult';
import { MAX_CUE_LENGTH, MAX_SECTION_NAME_LENGTH, MAX_SLIDE_NUMBER, type Section } from './Talk';
import { validateDuration } from './validateDuration';
import { validateFields, type FieldValidators } from './validateFields';
import { validateInteger } from './validateInteger';
import { validateName } from './validateName';

/** The fields of a section that are typed. */
export type SectionFormValues = Pick<
  Section,
  'name' | 'plannedSec' | 'minSec' | 'slideFrom' | 'slideTo' | 'cue'
>;

function validateSlide(text: string): FieldResult<number | null> {
  if (text.trim() === '') return { ok: true, value: null };
  return validateInteger(text, 1, MAX_SLIDE_NUMBER);
}

function validateCue(text: string): FieldResult<string | null> {
  const cue = replaceLoneSurrogates(text).trim();
  if (cue.length > MAX_CUE_LENGTH) {
    return { ok: false, error: { code: 'tooLong', maxLength: MAX_CUE_LENGTH } };
  }
  return { ok: true, value: cue === '' ? null : cue };
}

const VALIDATORS: FieldValidators<SectionFormValues> = {
  name: (text) => validateName(text, MAX_SECTION_NAME_LENGTH),
  plannedSec: validateDuration,
  minSec: (text) => validateDuration(text, 0),
  slideFrom: validateSlide,
  slideTo: validateSlide,
  cue: validateCue,
};

export function getSectionFormValues(section: Section): SectionFormValues {
  const { name, plannedSec, minSec, slideFrom, slideTo, cue } = section;
  return { name, plannedSec, minSec, slideFrom, slideTo, cue };
}

export function formatSectionForm(values: SectionFormValues): FormTexts<SectionFormValues> {
  return {
    name: values.name,
    plannedSec: formatDuration(values.plannedSec),
    minSec: formatDuration(values.minSec),
    slideFrom: String(values.slideFrom ?? ''),
    slideTo: String(values.slideTo ?? ''),
    cue: values.cue ?? '',
  };
}

/** A default `minSec` follows `plannedSec`. Two fields in conflict keep their initial values. */
export function validateSectionForm(
  initialValues: SectionFormValues,
  texts: FormTexts<SectionFormValues>,
): FormResult<SectionFormValues> {
  const { values, errors } = validateFields(initialValues, texts, VALIDATORS);

  function rejectField<Field extends keyof SectionFormValues>(
    field: Field,
    error: FieldError,
  ): void {
    values[field] = initialValues[field];
    if (texts[field] !== undefined) errors[field] ??= error;
  }

  const hasTypedMinimum = texts.minSec !== undefined && !errors.minSec;
  if (!hasTypedMinimum && hasDefaultMinimum(initialValues)) {
    values.minSec = getDefaultMinSec(values.plannedSec);
  }
  if (values.minSec > values.plannedSec) {
    rejectField('minSec', { code: 'minimumAbovePlanned' });
    rejectField('plannedSec', { code: 'plannedBelowMinimum' });
  }
  if (values.slideFrom !== null && values.slideTo !== null && values.slideFrom > values.slideTo) {
    rejectField('slideFrom', { code: 'slideOrder' });
    rejectField('slideTo', { code: 'slideOrder' });
  }
  return { values, errors };
}
