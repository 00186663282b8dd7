import Archive from 'lucide-react-native/icons/archive';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/ListScreen';
import { StateMessage } from '../../components/StateMessage';
import { useStores } from '../../components/StoresContext';
import { TalkCard } from './TalkCard';

export const ArchivedTalksScreen = observer(function ArchivedTalksScreen(): ReactElement {
  const { t } = useTranslation();
  const { talkStore } = useStores();
  return (
    <ListScreen
      data={talkStore.archivedTalks}
      renderItem={({ item }) => <TalkCard talk={item} />}
      ListEmptyComponent={
        <StateMessage
          Icon={Archive}
          title={t('home.emptyArchive.title')}
          message={t('home.emptyArchive.message')}
        />
      }
    />
  );
});
