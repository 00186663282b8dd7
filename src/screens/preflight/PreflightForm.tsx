import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionTimeline } from '../../components/SectionTimeline';
import { SignalSettings } from '../../components/SignalSettings';
import { useStores } from '../../components/StoresContext';
import { TitleRow } from '../../components/TitleRow';
import { applyTierToTalk } from '../../domain/entitlement/tierRules';
import { resolveZones } from '../../domain/run/resolveZones';
import type { PreflightResult } from '../../domain/run/Run';
import type { RunSetup } from '../../domain/run/RunSetup';
import { joinDetails } from '../../i18n/joinDetails';
import { useLaunchRun } from '../../navigation/useLaunchRun';
import { WatchPreflight } from '../watch/WatchPreflight';
import { DeviceWarnings } from './DeviceWarnings';
import { SignalChecks } from './SignalChecks';

type PreflightFormProps = {
  setup: RunSetup;
  isValid: boolean;
  /** The options of the run's mode. */
  children: ReactNode;
};

export const PreflightForm = observer(function PreflightForm({
  setup,
  isValid,
  children,
}: PreflightFormProps): ReactElement {
  const { t } = useTranslation();
  const launchRun = useLaunchRun();
  const { entitlementStore } = useStores();
  const [preflight, setPreflight] = useState<PreflightResult | null>(null);
  const talk = applyTierToTalk(entitlementStore.tier, setup.talk);
  return (
    <Screen
      footer={
        <Button
          label={t(preflight ? 'preflight.continue' : 'preflight.skip')}
          isDisabled={!isValid}
          onPress={() => void launchRun({ ...setup, preflight })}
        />
      }
    >
      <Card accessible>
        <TitleRow title={talk.title} durationSec={talk.targetSec} />
        <SectionTimeline sections={talk.sections} />
        <AppText variant="caption" colour="textSecondary">
          {joinDetails([
            t(`common.modes.${setup.mode}`),
            t('common.sectionCount', { count: talk.sections.length }),
          ])}
        </AppText>
      </Card>
      <DeviceWarnings />
      {children}
      <SignalChecks
        zones={resolveZones(talk.zones, talk.targetSec)}
        result={preflight}
        onChange={setPreflight}
      />
      <WatchPreflight />
      <SignalSettings modes={[setup.mode]} />
    </Screen>
  );
});
