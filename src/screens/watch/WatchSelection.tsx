import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { WatchSwitchRow } from './WatchSwitchRow';

export const WatchSelection = observer(function WatchSelection(): ReactElement {
  const { t } = useTranslation();
  const { watchIds } = useStores().watchStore;
  if (watchIds.length === 0) {
    return (
      <RowGroup title={t('watch.title')}>
        <RowContent label={t('watch.noWatch')} description={t('watch.noWatchHint')} />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t('watch.title')} note={t('watch.selectionNote')}>
      {watchIds.map((watchId) => (
        <WatchSwitchRow key={watchId} watchId={watchId} />
      ))}
    </RowGroup>
  );
});
