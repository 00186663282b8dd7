import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { createThemedStyles } from '../../theme/createThemedStyles';

type ErrorScreenProps = { kind: 'databaseError' | 'renderError'; onRetry: () => void };

export function ErrorScreen({ kind, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          Icon={TriangleAlert}
          title={t(`common.${kind}.title`)}
          message={t(`common.${kind}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </StateMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  content: { flexGrow: 1 },
}));
