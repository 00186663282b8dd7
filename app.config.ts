import type { ExpoConfig } from 'expo/config';

const BRAND_COLOUR = '#3B4FD8';
const LIGHT_BACKGROUND_COLOUR = '#F3F4F8';
const DARK_BACKGROUND_COLOUR = '#0E1016';

/** docs/releasing.md lists the variables. An empty value counts as unset. */
function getSetting(name: string): string | undefined {
  const environment: Record<string, string | undefined> = process.env;
  return environment[name]?.trim() || undefined;
}

const purchaseServerUrl = getSetting('PURCHASE_SERVER_URL');
if (
  getSetting('EAS_BUILD_PROFILE') === 'production' &&
  !purchaseServerUrl?.startsWith('https://')
) {
  throw new Error(`PURCHASE_SERVER_URL (${purchaseServerUrl}) must be an https URL in production`);
}

const config: ExpoConfig = {
  name: 'Speaker Timer',
  slug: 'speaker-timer',
  version: '1.0.0',
  scheme: 'speakertimer',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOUR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.speakertimer',
    appleTeamId: getSetting('APPLE_TEAM_ID'),
    // The watch app must have the phone app's build number, and its target reads it from here.
    buildNumber: getSetting('EAS_BUILD_IOS_BUILD_NUMBER'),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePurchaseHistory',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      // `pod install` adds the reasons that the linked libraries declare.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'], // The timer measures elapsed time.
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'], // SQLite calls stat() on its own files.
        },
      ],
    },
  },
  android: {
    package: 'app.speakertimer',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
  },
  plugins: [
    // Mods run in reverse order, so this must precede expo-notifications.
    './plugins/withoutPushEntitlement.ts',
    './plugins/withoutUnusedPermissions.ts',
    './plugins/withDataExtractionRules.ts',
    './plugins/withExactAlarmPermissions.ts',
    ['./plugins/withAndroidAccentColour.ts', { light: BRAND_COLOUR, dark: '#9CA9FF' }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es', 'fr', 'ja'], supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOUR,
        sounds: ['./assets/sounds/time_up.wav', './assets/sounds/silence.wav'],
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOUR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOUR },
      },
    ],
    ['@bacons/apple-targets', { root: './watch' }],
  ],
  extra: { purchaseServerUrl, eas: { projectId: getSetting('EAS_PROJECT_ID') } },
};

export default config;
