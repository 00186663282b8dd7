import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

// USE_EXACT_ALARM is granted at install but exists only from API 33. `android.permissions` in the
// app config cannot express maxSdkVersion.
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

export default function withExactAlarmPermissions(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...otherPermissions, ...EXACT_ALARM_PERMISSIONS];
    return modConfig;
  });
}
