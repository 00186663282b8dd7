import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../components/StoresContext';
import { TalkEditorScreen } from '../screens/editor/TalkEditorScreen';
import { FormatPickerScreen } from '../screens/formatPicker/FormatPickerScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ArchivedTalksScreen } from '../screens/home/ArchivedTalksScreen';
import { HomeHeaderButtons } from '../screens/home/HomeHeaderButtons';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OutlineImportScreen } from '../screens/outlineImport/OutlineImportScreen';
import { PreflightScreen } from '../screens/preflight/PreflightScreen';
import { QuickStartScreen } from '../screens/quickStart/QuickStartScreen';
import { RehearsalTimesScreen } from '../screens/rehearsalTimes/RehearsalTimesScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { RunScreen } from '../screens/run/RunScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SmartFitScreen } from '../screens/smartFit/SmartFitScreen';
import { SpeakersScreen } from '../screens/speakers/SpeakersScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { ZonesScreen } from '../screens/zones/ZonesScreen';
import { useReducedMotion } from '../theme/useReducedMotion';
import { CloseSheetButton } from './CloseSheetButton';
import type { RouteParams } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RouteParams>();

const HOME_OPTIONS: NativeStackNavigationOptions = {
  headerTitleStyle: { fontSize: 24, fontWeight: '700' },
  headerRight: () => <HomeHeaderButtons />,
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft: () => <CloseSheetButton />,
};

// Only an edge swipe leaves the run screen; iOS 26 would otherwise accept a swipe anywhere.
const RUN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  autoHideHomeIndicator: true,
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { runStore } = useStores();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => ({
    routes: runStore.unfinishedSession ? [{ name: 'Home' }, { name: 'Run' }] : [{ name: 'Home' }],
  }));

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          title: t(`common.screenTitles.${route.name}`),
          animation: isMotionReduced ? 'fade' : 'default',
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
        })}
      >
        <Stack.Screen name="Home" component={HomeScreen} options={HOME_OPTIONS} />
        <Stack.Screen name="ArchivedTalks" component={ArchivedTalksScreen} />
        <Stack.Screen name="QuickStart" component={QuickStartScreen} />
        <Stack.Screen name="FormatPicker" component={FormatPickerScreen} />
        <Stack.Screen name="OutlineImport" component={OutlineImportScreen} />
        <Stack.Screen name="TalkEditor" component={TalkEditorScreen} />
        <Stack.Screen name="Speakers" component={SpeakersScreen} />
        <Stack.Screen name="Zones" component={ZonesScreen} />
        <Stack.Screen name="Preflight" component={PreflightScreen} />
        <Stack.Screen name="Run" component={RunScreen} options={RUN_OPTIONS} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="SmartFit" component={SmartFitScreen} />
          <Stack.Screen name="RehearsalTimes" component={RehearsalTimesScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
