import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { useStores } from '../../components/StoresContext';
import type { Run } from '../../domain/run/Run';
import { describeCoachNote } from '../../i18n/describeCoachNote';

export const CoachCard = observer(function CoachCard({ run }: { run: Run }): ReactElement | null {
  const { t } = useTranslation();
  const { historyStore } = useStores();
  const query = useMemo(() => historyStore.createCoachQuery(run), [historyStore, run]);
  const notes = query.value?.map((note) => describeCoachNote(t, note));
  if (notes?.length === 0) return null;
  return (
    <Card>
      <AppText role="heading" variant="headline">
        {t('coach.title')}
      </AppText>
      {!notes && <QueryPlaceholder query={query} />}
      {notes?.map(({ finding, advice }, index) => (
        <View key={index} accessible>
          <AppText>{finding}</AppText>
          <AppText colour="textSecondary">{advice}</AppText>
        </View>
      ))}
    </Card>
  );
});
