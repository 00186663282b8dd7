export type FieldError =
  | {
      code:
        | 'required'
        | 'durationFormat'
        | 'minimumAbovePlanned'
        | 'plannedBelowMinimum'
        | 'slideOrder'
        | 'duplicateSpeaker';
    }
  | { code: 'tooLong'; maxLength: number }
  | { code: 'durationRange'; minSec: number; maxSec: number }
  | { code: 'integerRange'; min: number; max: number };

/** The outcome of validating the text of one form field. */
export type FieldResult<Value> = { ok: true; value: Value } | { ok: false; error: FieldError };
