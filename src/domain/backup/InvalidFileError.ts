type InvalidFileReason =
  | 'tooLarge'
  | 'unreadable'
  | 'notText'
  | 'truncated'
  | 'invalidJson'
  | 'unknownFormat'
  | 'otherFileKind'
  | 'newerVersion'
  | 'duplicateId'
  | 'brokenReference'
  | 'invalidValue';

/** The refusal of a backup or talk file. `location` names the field, such as `sections[2].minSec`. */
export class InvalidFileError extends Error {
  constructor(
    readonly reason: InvalidFileReason,
    readonly location = '',
  ) {
    super(location ? `Invalid file: ${reason} at ${location}` : `Invalid file: ${reason}`);
  }
}
