import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FINISH_TIME_MINUTES } from '../domain/run/resolveFinishTime';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { ListRow } from './ListRow';
import { useServices } from './ServicesContext';
import { useStores } from './StoresContext';
import type { FinishTime } from './useFinishTime';

export const FinishTimeField = observer(function FinishTimeField({
  finishTime: { timeOfDay, setTimeOfDay, result },
}: {
  finishTime: FinishTime;
}): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { localeStore } = useStores();
  const [isPickerOpen, setIsPickerOpen] = useState(true);
  const label = t('quickStart.finishTime.label');
  const instant = dayjs(0).hour(timeOfDay.hour).minute(timeOfDay.minute).valueOf();
  return (
    <View style={styles.field}>
      <ListRow
        label={label}
        value={localeStore.formatTimeOfDay(instant)}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <TimePicker
          value={timeOfDay}
          languageTag={localeStore.language}
          is24HourClock={localeStore.deviceLocale.is24HourClock}
          accessibilityLabel={label}
          onChange={setTimeOfDay}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {result.ok ? (
        <AppText variant="caption" colour="textSecondary">
          {t('quickStart.finishTime.summary', { minutes: result.targetSec / 60 })}
        </AppText>
      ) : (
        <Banner
          tone="danger"
          message={t(`quickStart.finishTime.${result.reason}`, { limit: MAX_FINISH_TIME_MINUTES })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
