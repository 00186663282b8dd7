import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useDialogs } from '../../components/useDialogs';
import type { HapticPattern } from '../../domain/run/getRunSignals';
import {
  CUSTOMISABLE_SIGNALS,
  DEFAULT_WATCH_HAPTIC_PATTERNS,
  type CustomisableSignal,
} from '../../domain/watch/WatchHapticPatterns';
import { useTierGate } from '../../navigation/useTierGate';

const CUSTOM_PATTERNS = ['short', 'double', 'long'] as const;

export const WatchHapticSettings = observer(function WatchHapticSettings(): ReactElement {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { ensureFeature } = useTierGate();
  const { watchStore } = useStores();

  function getPatternLabel(pattern: HapticPattern): string {
    return t(`watch.pattern.${CUSTOM_PATTERNS.find((name) => name === pattern) ?? 'standard'}`);
  }

  function showPatternMenu(signal: CustomisableSignal): void {
    if (!ensureFeature('advancedWatchControls')) return;
    showMenu(
      t(`watch.signal.${signal}`),
      [DEFAULT_WATCH_HAPTIC_PATTERNS[signal], ...CUSTOM_PATTERNS].map((pattern) => ({
        label: getPatternLabel(pattern),
        onSelect: () => watchStore.setHapticPattern(signal, pattern),
      })),
    );
  }

  return (
    <RowGroup title={t('watch.vibrations')} note={t('watch.vibrationsNote')}>
      {CUSTOMISABLE_SIGNALS.map((signal) => (
        <ListRow
          key={signal}
          label={t(`watch.signal.${signal}`)}
          value={getPatternLabel(watchStore.hapticPatterns[signal])}
          onPress={() => showPatternMenu(signal)}
        >
          <ProBadge feature="advancedWatchControls" />
        </ListRow>
      ))}
    </RowGroup>
  );
});
