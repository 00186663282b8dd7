import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useDialogs } from '../../components/useDialogs';
import { APPEARANCES, LANGUAGES, type Language } from '../../domain/settings/Settings';
import { SPACING } from '../../theme/metrics';

/** Untranslated, so that users can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  ja: '日本語',
};

export const GeneralSettings = observer(function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { settingsStore } = useStores();

  function getLanguageLabel(language: Language | null): string {
    return language ? LANGUAGE_NAMES[language] : t('settings.language.device');
  }

  function showLanguageMenu(): void {
    const items = [null, ...LANGUAGES].map((language) => ({
      label: getLanguageLabel(language),
      onSelect: () => settingsStore.updateSettings({ language }),
    }));
    showMenu(t('settings.language.title'), items);
  }

  return (
    <RowGroup>
      <ListRow
        label={t('settings.language.title')}
        value={getLanguageLabel(settingsStore.settings.language)}
        onPress={showLanguageMenu}
      />
      <View style={styles.appearanceRow}>
        <AppText>{t('settings.appearance.title')}</AppText>
        <ChoiceGroup
          accessibilityLabel={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={settingsStore.settings.appearance}
          onChange={(appearance) => settingsStore.updateSettings({ appearance })}
        />
      </View>
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  appearanceRow: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
