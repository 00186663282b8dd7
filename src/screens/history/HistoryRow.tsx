import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ResultBadge } from '../../components/ResultBadge';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';
import { TitleRow } from '../../components/TitleRow';
import { Touchable } from '../../components/Touchable';
import type { RunSummary } from '../../domain/results/RunSummary';
import { describeRunKind } from '../../i18n/describeRunKind';
import { joinDetails } from '../../i18n/joinDetails';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

export const HistoryRow = observer(function HistoryRow({
  summary,
}: {
  summary: RunSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { localeStore } = useStores();
  return (
    <Touchable onPress={() => navigation.navigate('Results', { runId: summary.id })}>
      <Card style={styles.card}>
        <TitleRow title={summary.title} durationSec={summary.durationSec} />
        <SplitRow>
          <AppText variant="caption" colour="textSecondary">
            {joinDetails([
              describeRunKind(t, summary),
              summary.source === 'watch' && t('results.sources.watch'),
            ])}
            {'\n'}
            {localeStore.formatDateTime(summary.startedAt)}
          </AppText>
          <ResultBadge result={summary} />
        </SplitRow>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
