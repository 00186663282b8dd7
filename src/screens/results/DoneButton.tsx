import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

/** The native header keeps its height at every text size. */
const MAX_FONT_SCALE = 1.3;

export function DoneButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.goBack()} style={styles.button}>
      <AppText variant="bodyStrong" colour="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('common.done')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
