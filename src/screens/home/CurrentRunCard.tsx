import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useStores } from '../../components/StoresContext';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { getZonePalette } from '../../theme/getZonePalette';

/** Leads back to the unfinished run. It observes no tick while another screen covers Home. */
export const CurrentRunCard = observer(function CurrentRunCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const session = useStores().runStore.unfinishedSession;
  if (!session || !isFocused) return null;

  const palette = getZonePalette(session.figures.zone.colour);
  const textStyle = { color: palette.foreground };
  return (
    <Touchable onPress={() => navigation.navigate('Run')}>
      <Card style={[styles.card, { backgroundColor: palette.background }]}>
        <View style={styles.texts}>
          <AppText variant="headline" numberOfLines={2} style={textStyle}>
            {session.plan.title}
          </AppText>
          <AppText variant="caption" style={textStyle}>
            {t(session.state === 'paused' ? 'home.currentRun.paused' : 'home.currentRun.running')}
          </AppText>
        </View>
        <AppText variant="title" style={textStyle}>
          {session.figures.formatTimer('talkRemaining')}
        </AppText>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
