import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { getFinishRange } from '../../domain/results/getFinishRange';
import type { Talk } from '../../domain/talk/Talk';
import { formatDuration } from '../../domain/time/formatDuration';
import { useAppNavigation } from '../../navigation/routes';
import { useTierGate } from '../../navigation/useTierGate';

/** What the newest runs of `talk` suggest for its next one. */
export const NextRunRows = observer(function NextRunRows({ talk }: { talk: Talk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ensureFeature } = useTierGate();
  const { entitlementStore, historyStore } = useStores();
  const query = useMemo(
    () => historyStore.createRecentResultsQuery(talk.id),
    [historyStore, talk.id],
  );
  const range = entitlementStore.hasFeature('fullCoach') && getFinishRange(talk, query.value ?? []);

  function openRehearsalTimes(): void {
    if (ensureFeature('fullCoach')) navigation.navigate('RehearsalTimes', { talkId: talk.id });
  }

  return (
    <RowGroup>
      {range && (
        <RowContent
          label={t('coach.finish.label')}
          value={t(range.minSec === range.maxSec ? 'coach.finish.exact' : 'coach.finish.range', {
            min: formatDuration(range.minSec),
            max: formatDuration(range.maxSec),
          })}
          description={t('coach.finish.description', { runCount: range.runCount })}
        />
      )}
      <ListRow variant="action" label={t('coach.rehearsal.open')} onPress={openRehearsalTimes}>
        <ProBadge feature="fullCoach" />
      </ListRow>
    </RowGroup>
  );
});
