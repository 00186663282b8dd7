import Timer from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useStores } from '../../components/StoresContext';
import { applyRehearsalTimes } from '../../domain/results/applyRehearsalTimes';
import type { ScreenProps } from '../../navigation/routes';
import { RehearsalTimesPreview } from './RehearsalTimesPreview';

export const RehearsalTimesScreen = observer(function RehearsalTimesScreen({
  route,
}: ScreenProps<'RehearsalTimes'>): ReactElement {
  const { t } = useTranslation();
  const { historyStore, talkStore } = useStores();
  const { talkId } = route.params;
  const talk = talkStore.findTalk(talkId);
  const query = useMemo(
    () => historyStore.createRecentResultsQuery(talkId),
    [historyStore, talkId],
  );
  const rehearsedSections = applyRehearsalTimes(talk?.sections ?? [], query.value ?? []);

  if (talk && rehearsedSections.some(({ exception }) => exception !== 'unmeasured')) {
    return <RehearsalTimesPreview talk={talk} rehearsedSections={rehearsedSections} />;
  }
  return (
    <Screen>
      {query.value ? (
        <StateMessage
          Icon={Timer}
          title={t('coach.rehearsal.empty.title')}
          message={t('coach.rehearsal.empty.message')}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
});
