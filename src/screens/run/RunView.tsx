import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { useStores } from '../../components/StoresContext';
import { RunScreenStore } from '../../stores/run/RunScreenStore';
import type { CurrentRun } from '../../stores/run/RunStore';
import { PAUSED_RUN_COLOUR } from '../../theme/colours';
import { getZonePalette } from '../../theme/getZonePalette';
import { SPACING } from '../../theme/metrics';
import { LandscapeLayout } from './LandscapeLayout';
import { OptionsPanel } from './OptionsPanel';
import { PortraitLayout } from './PortraitLayout';
import { RecoveryPanel } from './RecoveryPanel';
import { useRunAnnouncements } from './useRunAnnouncements';
import { ZonePaletteContext } from './ZonePaletteContext';

const PANELS = { options: OptionsPanel, recovery: RecoveryPanel };

export const RunView = observer(function RunView({ run }: { run: CurrentRun }): ReactElement {
  const stores = useStores();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const screenStore = useMemo(() => new RunScreenStore(run, stores), [run, stores]);
  const background = run.state === 'paused' ? PAUSED_RUN_COLOUR : run.figures.zone.colour;
  const palette = useMemo(() => getZonePalette(background), [background]);
  const { openPanel } = screenStore;
  useRunAnnouncements(screenStore);

  useFocusEffect(
    useCallback(() => {
      if (openPanel === null || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        screenStore.closePanel();
        return true;
      });
      return () => subscription.remove();
    }, [openPanel, screenStore]),
  );

  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.md),
    paddingLeft: Math.max(insets.left + SPACING.xs, SPACING.lg),
    paddingRight: Math.max(insets.right + SPACING.xs, SPACING.lg),
  };
  const isLandscape = width > height;
  const Layout = isLandscape ? LandscapeLayout : PortraitLayout;
  const Panel = openPanel && PANELS[openPanel];
  return (
    <ZonePaletteContext value={palette}>
      {isFocused && <StatusBar style={palette.isDark ? 'light' : 'dark'} hidden={isLandscape} />}
      <View
        testID="run-screen"
        style={[styles.screen, padding, { backgroundColor: palette.background }]}
      >
        <DoubleTapGuard contentKey={openPanel ?? 'controls'}>
          <Layout
            screenStore={screenStore}
            panel={Panel && <Panel screenStore={screenStore} />}
            width={width - padding.paddingLeft - padding.paddingRight}
            height={height - padding.paddingTop - padding.paddingBottom}
          />
        </DoubleTapGuard>
      </View>
    </ZonePaletteContext>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
