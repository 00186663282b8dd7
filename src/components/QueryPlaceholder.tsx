import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { AsyncQuery } from '../stores/AsyncQuery';
import { useColours } from '../theme/ColourSchemeContext';
import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

/** The loading or error state of a query that has no value. */
export const QueryPlaceholder = observer(function QueryPlaceholder({
  query,
}: {
  query: Pick<AsyncQuery<unknown>, 'state' | 'retry'>;
}): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  if (query.state.status !== 'failed') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colours.accent}
        style={styles.indicator}
      />
    );
  }
  return (
    <StateMessage
      Icon={TriangleAlert}
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={() => query.retry()} />
    </StateMessage>
  );
});

const styles = StyleSheet.create({
  indicator: { padding: SPACING.xl },
});
