import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/domain/settings/Settings';
import { runExpoTool } from '../runExpoTool';

type AutolinkingResult = { modules: { modules: { class: string }[] }[] };

const INFO_PLIST_PATH = 'ios/SpeakerTimer/Info.plist';
const ENTITLEMENTS_PATHS = [
  'ios/SpeakerTimer/SpeakerTimer.entitlements',
  'ios/.targets/SpeakerTimerWatch/generated.entitlements',
];
const LOCAL_MODULE_CLASSES = ['SpeakerTimerDeviceModule', 'WatchLinkModule'];

const EXPECTED_TEXTS_BY_PATH = {
  [INFO_PLIST_PATH]: [
    '<key>UIApplicationSceneManifest</key>',
    '<string>speakertimer</string>',
    ...LANGUAGES.map((language) => `<string>${language}</string>`),
  ],
  'ios/SpeakerTimer/PrivacyInfo.xcprivacy': ['NSPrivacyAccessedAPICategorySystemBootTime'],
  'ios/SpeakerTimer.xcodeproj/project.pbxproj': [
    'silence.wav in Resources',
    'time_up.wav in Resources',
    'SpeakerTimerWatch.app in Embed Watch Content',
    'PRODUCT_BUNDLE_IDENTIFIER = app.speakertimer.watchkitapp;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.speakertimer;',
  ],
};

function readPlistKeys(projectDirectory: string, plistPath: string): string[] {
  const content = readFileSync(path.join(projectDirectory, plistPath), 'utf8');
  return content.match(/(?<=<key>)[^<]+/g) ?? [];
}

function checkExpectedTexts(projectDirectory: string): void {
  for (const [filePath, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_PATH)) {
    const content = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    for (const text of expectedTexts) {
      assert.ok(content.includes(text), `${filePath} does not contain ${text}`);
    }
  }
}

function checkPermissions(projectDirectory: string): void {
  for (const entitlementsPath of ENTITLEMENTS_PATHS) {
    assert.deepEqual(readPlistKeys(projectDirectory, entitlementsPath), [
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  }
  const permissionKeys = readPlistKeys(projectDirectory, INFO_PLIST_PATH).filter(
    (key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
  );
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  assert.deepEqual(permissionKeys, ['NSLocalNetworkUsageDescription']);
}

function checkLocalModules(projectDirectory: string): void {
  const { modules: packages } = JSON.parse(
    runExpoTool('autolinking', ['resolve', '--platform=apple', '--json'], projectDirectory),
  ) as AutolinkingResult;
  const classNames = packages.flatMap(({ modules }) => modules.map((module) => module.class));
  for (const className of LOCAL_MODULE_CLASSES) {
    assert.ok(classNames.includes(className), `iOS autolinking did not find ${className}`);
  }
}

export function checkIosProject(projectDirectory: string): void {
  checkExpectedTexts(projectDirectory);
  checkPermissions(projectDirectory);
  checkLocalModules(projectDirectory);
}
