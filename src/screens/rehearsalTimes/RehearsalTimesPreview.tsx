import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeltaBadge } from '../../components/DeltaBadge';
import { PlanChanges } from '../../components/PlanChanges';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';
import { SwitchRow } from '../../components/SwitchRow';
import type { RehearsedSection } from '../../domain/results/applyRehearsalTimes';
import { fitTalkToTarget, type FitResult } from '../../domain/talk/fitTalkToTarget';
import { sumPlannedSec } from '../../domain/talk/sumPlannedSec';
import type { Section, Talk } from '../../domain/talk/Talk';
import { updateDefaultMinimums } from '../../domain/talk/updateDefaultMinimums';
import { formatDuration } from '../../domain/time/formatDuration';
import { resetToHomeAndOpen } from '../../navigation/resetToHomeAndOpen';
import { useAppNavigation } from '../../navigation/routes';

type RehearsalTimesPreviewProps = { talk: Talk; rehearsedSections: RehearsedSection[] };

function FitFailureBanner({ fitResult }: { fitResult: FitResult<Section> }): ReactElement | null {
  const { t } = useTranslation();
  if (fitResult.ok) return null;
  const message =
    fitResult.reason === 'targetTooShort'
      ? t('coach.rehearsal.tooShort', { duration: formatDuration(fitResult.minTargetSec) })
      : t('coach.rehearsal.noFlexibleSections');
  return <Banner tone="danger" message={message} />;
}

export const RehearsalTimesPreview = observer(function RehearsalTimesPreview({
  talk,
  rehearsedSections,
}: RehearsalTimesPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { talkStore } = useStores();
  const [shouldFit, setShouldFit] = useState(false);
  const isEditable = talkStore.canEditTalk(talk.id);
  const medianSections = rehearsedSections.map(({ section }) => section);
  const fitResult: FitResult<Section> = shouldFit
    ? fitTalkToTarget({ ...talk, sections: medianSections }, talk.targetSec)
    : { ok: true, sections: medianSections };
  const sections = fitResult.ok ? fitResult.sections : medianSections;
  const totalSec = sumPlannedSec(sections);

  function applySections(): void {
    // The second tap of a double tap arrives while the sheet closes.
    if (!navigation.isFocused()) return;
    resetToHomeAndOpen(navigation, { name: 'TalkEditor', params: { talkId: talk.id } });
    talkStore.updateTalk(talk.id, { sections: updateDefaultMinimums(talk.sections, sections) });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('coach.rehearsal.apply')}
          isDisabled={!fitResult.ok || !isEditable}
          onPress={applySections}
        />
      }
    >
      {!isEditable && <Banner message={t('coach.rehearsal.readOnly')} />}
      <AppText colour="textSecondary">{t('coach.rehearsal.explanation')}</AppText>
      <RowGroup>
        <SwitchRow
          label={t('coach.rehearsal.fit', { target: formatDuration(talk.targetSec) })}
          isChecked={shouldFit}
          onChange={setShouldFit}
        />
      </RowGroup>
      <FitFailureBanner fitResult={fitResult} />
      <Card>
        <SplitRow accessible>
          <AppText variant="headline">
            {t('coach.rehearsal.total', { duration: formatDuration(totalSec) })}
          </AppText>
          <DeltaBadge deltaSec={totalSec - talk.targetSec} />
        </SplitRow>
        <PlanChanges oldSections={talk.sections} newSections={sections} />
      </Card>
      {rehearsedSections.map(
        ({ section, exception }) =>
          exception && (
            <AppText key={section.id} variant="caption" colour="textSecondary">
              {t(`coach.rehearsal.exceptions.${exception}`, { name: section.name })}
            </AppText>
          ),
      )}
    </Screen>
  );
});
