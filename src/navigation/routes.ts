import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ProFeature } from '../domain/entitlement/tierRules';
import type { RunMode } from '../domain/run/Run';

type UpgradeReason = ProFeature | 'talkLimit' | 'sectionLimit' | 'historyLimit';

export type RouteParams = {
  Home: undefined;
  ArchivedTalks: undefined;
  QuickStart: undefined;
  FormatPicker: undefined;
  OutlineImport: undefined;
  TalkEditor: { talkId: string };
  Speakers: { talkId: string };
  Zones: { talkId: string };
  SmartFit: { talkId: string };
  RehearsalTimes: { talkId: string };
  Preflight: { talkId: string; mode: RunMode };
  Run: undefined;
  Results: { runId: string };
  History: { talkId: string } | undefined;
  Statistics: { talkId: string | null; mode: RunMode | null };
  Settings: undefined;
  Upgrade: { reason: UpgradeReason } | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
