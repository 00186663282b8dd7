import ChartColumn from 'lucide-react-native/icons/chart-column';
import Layers from 'lucide-react-native/icons/layers';
import Scissors from 'lucide-react-native/icons/scissors';
import Users from 'lucide-react-native/icons/users';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TIER_LIMITS } from '../../domain/entitlement/tierRules';
import { useColours } from '../../theme/ColourSchemeContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

const BENEFITS = [
  { name: 'talks', Icon: Layers },
  { name: 'timing', Icon: Scissors },
  { name: 'team', Icon: Users },
  { name: 'review', Icon: ChartColumn },
  { name: 'signals', Icon: Watch },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ name, Icon }) => (
        <View key={name} accessible style={styles.benefit}>
          <View style={styles.icon}>
            <Icon size={22} color={colours.onAccentContainer} />
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`purchase.benefits.${name}.title`)}</AppText>
            <AppText variant="caption" colour="textSecondary">
              {t(`purchase.benefits.${name}.description`, TIER_LIMITS.pro)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: SPACING.lg },
  benefit: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  icon: {
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colours.accentContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
