import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Speaker } from '../domain/talk/Talk';
import { ChoiceField } from './ChoiceField';

type SpeakerFieldProps = {
  label: string;
  speakers: readonly Speaker[];
  value: string | null;
  onChange: (speakerId: string | null) => void;
  isDisabled?: boolean;
};

export function SpeakerField({ speakers, ...fieldProps }: SpeakerFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    ...speakers.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('editor.speakers.unassigned') },
  ];
  return <ChoiceField options={options} {...fieldProps} />;
}
