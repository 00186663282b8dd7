import type { FormResult, FormTexts } from './FormResult';
import { isSameName } from './isSameName';
import { MAX_SPEAKER_NAME_LENGTH } from './Talk';
import { validateFields, type FieldValidators } from './validateFields';
import { validateName } from './validateName';

/** Names by speaker id. */
export type SpeakerNames = Record<string, string>;

function hasDuplicateName(names: SpeakerNames, speakerId: string): boolean {
  const { [speakerId]: name = '', ...otherNames } = names;
  return Object.values(otherNames).some((otherName) => isSameName(name, otherName));
}

/** Restoring one initial name can turn another new name into a duplicate, hence the recursion. */
function rejectDuplicates(
  initialNames: SpeakerNames,
  { values, errors }: FormResult<SpeakerNames>,
): FormResult<SpeakerNames> {
  const duplicate = Object.entries(initialNames).find(
    ([id, initialName]) => values[id] !== initialName && hasDuplicateName(values, id),
  );
  if (!duplicate) return { values, errors };
  const [speakerId, initialName] = duplicate;
  return rejectDuplicates(initialNames, {
    values: { ...values, [speakerId]: initialName },
    errors: { ...errors, [speakerId]: { code: 'duplicateSpeaker' } },
  });
}

export function validateSpeakerNames(
  initialNames: SpeakerNames,
  texts: FormTexts<SpeakerNames>,
): FormResult<SpeakerNames> {
  const validators: FieldValidators<SpeakerNames> = {};
  for (const speakerId of Object.keys(initialNames)) {
    validators[speakerId] = (text) => validateName(text, MAX_SPEAKER_NAME_LENGTH);
  }
  return rejectDuplicates(initialNames, validateFields(initialNames, texts, validators));
}
