import ChartColumn from 'lucide-react-native/icons/chart-column';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/ListScreen';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RunFilterControls } from '../../components/RunFilterControls';
import { StateMessage } from '../../components/StateMessage';
import { useStores } from '../../components/StoresContext';
import type { RunFilter } from '../../domain/results/RunFilter';
import type { ScreenProps } from '../../navigation/routes';
import { useExportButton } from '../../navigation/useExportButton';
import { TalkAveragesCard } from './TalkAveragesCard';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';

export const StatisticsScreen = observer(function StatisticsScreen({
  route,
}: ScreenProps<'Statistics'>): ReactElement {
  const { t } = useTranslation();
  const { historyStore } = useStores();
  const [filter, setFilter] = useState<RunFilter>(route.params);
  const statisticsQuery = useMemo(
    () => historyStore.createStatisticsQuery(filter),
    [filter, historyStore],
  );
  const averagesQuery = useMemo(
    () => historyStore.createTalkAveragesQuery(filter),
    [filter, historyStore],
  );
  const statistics = statisticsQuery.value;
  const talkAverages = averagesQuery.value;
  const isEmpty = statistics?.totals.runCount === 0 && talkAverages?.length === 0;
  useExportButton(useMemo(() => (isEmpty ? null : { kind: 'history', filter }), [filter, isEmpty]));

  return (
    <ListScreen
      data={talkAverages}
      initialNumToRender={2}
      renderItem={({ item }) => <TalkAveragesCard talkAverages={item} />}
      beforeItems={
        <>
          <RunFilterControls filter={filter} onChange={setFilter} />
          {!statistics && <QueryPlaceholder query={statisticsQuery} />}
          {statistics && statistics.totals.runCount > 0 && (
            <TotalsCard totals={statistics.totals} />
          )}
          {statistics && statistics.trend.length > 1 && <TrendCard trend={statistics.trend} />}
        </>
      }
      afterItems={statistics && !talkAverages && <QueryPlaceholder query={averagesQuery} />}
      ListEmptyComponent={
        isEmpty ? (
          <StateMessage
            Icon={ChartColumn}
            title={t('history.noStatistics.title')}
            message={t('history.noStatistics.message')}
          />
        ) : null
      }
    />
  );
});
