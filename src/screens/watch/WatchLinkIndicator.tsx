import Slash from 'lucide-react-native/icons/slash';
import Watch from 'lucide-react-native/icons/watch';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../components/StoresContext';

const ICON_SIZE = 22;

export const WatchLinkIndicator = observer(function WatchLinkIndicator({
  colour,
}: {
  colour: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isLinked, linkState } = useStores().watchStore;
  if (linkState === null) return null;
  const label = t('watch.titleWithState', { state: t(`watch.state.${linkState}`) });
  return (
    <View accessible role="img" aria-label={label}>
      <Watch size={ICON_SIZE} color={colour} />
      {!isLinked && (
        <View style={StyleSheet.absoluteFill}>
          <Slash size={ICON_SIZE} color={colour} />
        </View>
      )}
    </View>
  );
});
