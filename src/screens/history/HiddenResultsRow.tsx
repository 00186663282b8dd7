import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useAppNavigation } from '../../navigation/routes';

export const HiddenResultsRow = observer(function HiddenResultsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hiddenResultCount } = useStores().historyStore;
  if (hiddenResultCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        label={t('history.hidden.label', { count: hiddenResultCount })}
        description={t('history.hidden.description')}
        onPress={() => navigation.navigate('Upgrade', { reason: 'historyLimit' })}
      />
    </RowGroup>
  );
});
