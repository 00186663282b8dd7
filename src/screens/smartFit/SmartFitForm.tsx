import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_STYLES } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DurationField } from '../../components/DurationField';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { fitTalkToTarget } from '../../domain/talk/fitTalkToTarget';
import { sumPlannedSec } from '../../domain/talk/sumPlannedSec';
import { validateDuration } from '../../domain/talk/validateDuration';
import { formatDuration } from '../../domain/time/formatDuration';
import { useAppNavigation } from '../../navigation/routes';
import type { EditedTalk } from '../../stores/editor/EditedTalk';
import { FitOutcome } from './FitOutcome';
import { TargetSteppers } from './TargetSteppers';

export function SmartFitForm({ editedTalk }: { editedTalk: EditedTalk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Read once: after Apply, the closing sheet would otherwise fit the fitted talk again.
  const [talk] = useState(editedTalk.talk);
  const [targetText, setTargetText] = useState(formatDuration(talk.targetSec));
  const target = validateDuration(targetText);
  const result = target.ok ? fitTalkToTarget(talk, target.value) : null;

  function setTargetSec(targetSec: number): void {
    setTargetText(formatDuration(targetSec));
  }

  function closeSheet(): void {
    // The second tap of a double tap arrives after the editor has taken the focus.
    if (navigation.isFocused()) navigation.goBack();
  }

  function applyFit(): void {
    if (!target.ok || !result?.ok) return;
    editedTalk.updateTalk({ targetSec: target.value, sections: result.sections });
    closeSheet();
  }

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
          <Button label={t('editor.smartFit.apply')} isDisabled={!result?.ok} onPress={applyFit} />
        </ButtonRow>
      }
    >
      <Card>
        <DurationField
          label={t('editor.smartFit.target')}
          hint={t('editor.smartFit.plannedTotal', {
            duration: formatDuration(sumPlannedSec(talk.sections)),
          })}
          style={TEXT_STYLES.headline}
          value={targetText}
          onChangeText={setTargetText}
        />
      </Card>
      <TargetSteppers
        targetSec={target.ok ? target.value : talk.targetSec}
        onChange={setTargetSec}
      />
      {result && (
        <FitOutcome sections={talk.sections} result={result} onChangeTarget={setTargetSec} />
      )}
      <Footnote>{t('editor.smartFit.explanation')}</Footnote>
    </Screen>
  );
}
