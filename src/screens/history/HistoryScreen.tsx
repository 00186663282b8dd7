import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { ProBadge } from '../../components/ProBadge';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RowGroup } from '../../components/RowGroup';
import { RunFilterControls } from '../../components/RunFilterControls';
import { StateMessage } from '../../components/StateMessage';
import { useStores } from '../../components/StoresContext';
import type { RunFilter } from '../../domain/results/RunFilter';
import type { ScreenProps } from '../../navigation/routes';
import { useExportButton } from '../../navigation/useExportButton';
import { useTierGate } from '../../navigation/useTierGate';
import { HiddenResultsRow } from './HiddenResultsRow';
import { HistoryRow } from './HistoryRow';

export const HistoryScreen = observer(function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { ensureFeature } = useTierGate();
  const { entitlementStore, historyStore } = useStores();
  const { tier } = entitlementStore;
  const canFilter = entitlementStore.hasFeature('statistics');
  const [filter, setFilter] = useState<RunFilter>({
    talkId: route.params?.talkId ?? null,
    mode: null,
  });
  const list = useMemo(
    () => historyStore.createSummaryList(tier, filter),
    [filter, historyStore, tier],
  );
  const { summaries, pendingQuery } = list;
  const isEmpty = summaries.length === 0 && !pendingQuery;
  const isFiltered = canFilter && (filter.talkId !== null || filter.mode !== null);
  useExportButton(useMemo(() => (isEmpty ? null : { kind: 'history', filter }), [filter, isEmpty]));

  function openStatistics(): void {
    if (ensureFeature('statistics')) navigation.navigate('Statistics', filter);
  }

  return (
    <ListScreen
      data={summaries}
      renderItem={({ item }) => <HistoryRow summary={item} />}
      onEndReached={() => list.loadNextPage()}
      beforeItems={
        <>
          {canFilter && <RunFilterControls filter={filter} onChange={setFilter} />}
          {!isEmpty && (
            <RowGroup>
              <ListRow label={t('common.screenTitles.Statistics')} onPress={openStatistics}>
                <ProBadge feature="statistics" />
              </ListRow>
            </RowGroup>
          )}
        </>
      }
      afterItems={pendingQuery ? <QueryPlaceholder query={pendingQuery} /> : <HiddenResultsRow />}
      ListEmptyComponent={
        isEmpty ? (
          <StateMessage
            Icon={History}
            title={t(isFiltered ? 'history.noMatch.title' : 'history.empty.title')}
            message={t(isFiltered ? 'history.noMatch.message' : 'history.empty.message')}
          />
        ) : null
      }
    />
  );
});
