import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FinishTimeField } from '../../components/FinishTimeField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useFinishTime } from '../../components/useFinishTime';
import { createQuickStart, parseQuickStartLength } from '../../domain/run/createQuickStart';
import type { RunSetup } from '../../domain/run/RunSetup';
import { useLaunchRun } from '../../navigation/useLaunchRun';
import { LengthPicker } from './LengthPicker';

const DEFAULT_MINUTES = 15;
const TARGET_KINDS = ['length', 'finishTime'] as const;

export function QuickStartScreen(): ReactElement {
  const { t } = useTranslation();
  const launchRun = useLaunchRun();
  const [targetKind, setTargetKind] = useState<(typeof TARGET_KINDS)[number]>('length');
  const [lengthText, setLengthText] = useState(String(DEFAULT_MINUTES));
  const finishTime = useFinishTime(DEFAULT_MINUTES * 60);

  function createSetup(): RunSetup | null {
    const title = t('common.screenTitles.QuickStart');
    if (targetKind === 'finishTime') {
      const { result } = finishTime;
      return result.ok ? createQuickStart(title, result.targetSec, result.wallMs) : null;
    }
    const targetSec = parseQuickStartLength(lengthText);
    return targetSec === null ? null : createQuickStart(title, targetSec);
  }

  const setup = createSetup();
  return (
    <Screen
      footer={
        <Button
          label={t('run.start')}
          isDisabled={setup === null}
          onPress={() => void (setup && launchRun(setup, { shouldStart: true }))}
        />
      }
    >
      <Card>
        <ChoiceGroup
          accessibilityLabel={t('quickStart.targetKinds.label')}
          options={TARGET_KINDS.map((value) => ({
            value,
            label: t(`quickStart.targetKinds.${value}`),
          }))}
          value={targetKind}
          onChange={setTargetKind}
        />
      </Card>
      {targetKind === 'length' ? (
        <LengthPicker text={lengthText} onChangeText={setLengthText} />
      ) : (
        <RowGroup>
          <FinishTimeField finishTime={finishTime} />
        </RowGroup>
      )}
    </Screen>
  );
}
