import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunFigures } from '../../stores/run/RunFigures';
import { RunText } from './RunText';

export const NextSectionText = observer(function NextSectionText({
  figures: { nextSection, plan },
}: {
  figures: RunFigures;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!nextSection) return null;
  return (
    <RunText size="small" numberOfLines={2}>
      {t(plan.autoAdvance ? 'run.upNextAutomatic' : 'run.upNext', { name: nextSection.name })}
    </RunText>
  );
});
