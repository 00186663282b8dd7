import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../components/ServicesContext';
import { useStores } from '../../components/StoresContext';
import { SwitchRow } from '../../components/SwitchRow';
import { useDataAction } from '../../components/useDataAction';

export const PrivacySettings = observer(function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const startAction = useDataAction();
  const { counterStore, settingsStore } = useStores();
  const { counts } = counterStore;
  const { countersEnabled } = settingsStore.settings;
  const counterKeys = Object.keys(counts) as (keyof typeof counts)[];
  const areCountsShown = countersEnabled || counterKeys.some((key) => counts[key] > 0);

  function shareCounters(): Promise<void> {
    return files.shareText(counterKeys.map((key) => `${key}: ${counts[key]}`).join('\n'));
  }

  return (
    <RowGroup title={t('settings.privacy.title')} note={t('settings.privacy.statement')}>
      <SwitchRow
        label={t('settings.counters.title')}
        description={t('settings.counters.description')}
        isChecked={countersEnabled}
        onChange={(isEnabled) => settingsStore.updateSettings({ countersEnabled: isEnabled })}
      />
      {areCountsShown &&
        counterKeys.map((key) => (
          <View key={key} accessible>
            <RowContent label={t(`settings.counters.names.${key}`)} value={String(counts[key])} />
          </View>
        ))}
      {areCountsShown && (
        <ListRow
          variant="action"
          label={t('settings.counters.share')}
          onPress={() => startAction('share', shareCounters)}
        />
      )}
    </RowGroup>
  );
});
