import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { PreflightCheck } from '../../domain/run/Run';
import { SPACING } from '../../theme/metrics';

const STATUS_TONES = { untested: 'accent', passed: 'success', failed: 'danger' } as const;

type SignalCheckRowProps = {
  check: PreflightCheck;
  hasPassed: boolean | null;
  isActive: boolean;
  onStart: () => void;
  onMark: (hasPassed: boolean) => void;
};

export function SignalCheckRow({
  check,
  hasPassed,
  isActive,
  onStart,
  onMark,
}: SignalCheckRowProps): ReactElement {
  const { t } = useTranslation();
  const testedStatus = hasPassed ? 'passed' : 'failed';
  const status = hasPassed === null ? 'untested' : testedStatus;
  const question = t(`preflight.checks.${check}.question`);
  useAnnouncement(isActive ? question : null);
  return (
    <View>
      <Touchable onPress={onStart}>
        <RowContent label={t(`preflight.checks.${check}.label`)}>
          <Badge label={t(`preflight.checks.${status}`)} tone={STATUS_TONES[status]} />
        </RowContent>
      </Touchable>
      {isActive && (
        <View style={styles.details}>
          <AppText colour="textSecondary">{question}</AppText>
          <ButtonRow>
            <Button
              variant="destructive"
              label={t('preflight.checks.failed')}
              onPress={() => onMark(false)}
            />
            <Button
              variant="secondary"
              label={t('preflight.checks.passed')}
              onPress={() => onMark(true)}
            />
          </ButtonRow>
        </View>
      )}
      {!isActive && status === 'failed' && (
        <AppText variant="caption" colour="textSecondary" style={styles.details}>
          {t(`preflight.checks.${check}.advice`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
