import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { SplitRow } from '../../components/SplitRow';
import { createQuickStart } from '../../domain/run/createQuickStart';
import { useAppNavigation } from '../../navigation/routes';
import { useLaunchRun } from '../../navigation/useLaunchRun';
import { SPACING } from '../../theme/metrics';

const ONE_TAP_MINUTES = [5, 10, 20];

export const QuickStartCard = memo(function QuickStartCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const launchRun = useLaunchRun();
  const title = t('common.screenTitles.QuickStart');
  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <Button
          variant="text"
          label={t('quickStart.otherLength')}
          onPress={() => navigation.navigate('QuickStart')}
        />
      </SplitRow>
      <ButtonRow>
        {ONE_TAP_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            variant="secondary"
            label={t('quickStart.minutes', { minutes })}
            accessibilityLabel={t('quickStart.startMinutes', { minutes })}
            onPress={() =>
              void launchRun(createQuickStart(title, minutes * 60), { shouldStart: true })
            }
          />
        ))}
      </ButtonRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
});
