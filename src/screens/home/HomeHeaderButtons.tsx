import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';

export function HomeHeaderButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.buttons}>
      <IconButton
        Icon={History}
        label={t('common.screenTitles.History')}
        onPress={() => navigation.navigate('History')}
      />
      <IconButton
        Icon={Settings}
        label={t('common.screenTitles.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
