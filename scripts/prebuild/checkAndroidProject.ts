import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { runExpoTool } from '../runExpoTool';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type GradleProject = { sourceDir: string };
type ExpoGradleProject = GradleProject & { modules: { classifier: string }[] };

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const LOCAL_MODULE_CLASSES = [
  'app.speakertimer.device.SpeakerTimerDeviceModule',
  'app.speakertimer.watchlink.WatchLinkModule',
];
// Only Gradle sees the manifests of Maven dependencies; docs/releasing.md lists what they add.
const EXPECTED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

function runAutolinking(command: string, projectDirectory: string): unknown {
  const args = [command, '--platform=android', '--json'];
  return JSON.parse(runExpoTool('autolinking', args, projectDirectory));
}

function findExpoLibraries(projectDirectory: string): ExpoGradleProject[] {
  const { modules } = runAutolinking('resolve', projectDirectory) as {
    modules: { projects: ExpoGradleProject[] }[];
  };
  return modules.flatMap(({ projects }) => projects);
}

function findReactNativeLibraries(projectDirectory: string): GradleProject[] {
  const { dependencies } = runAutolinking('react-native-config', projectDirectory) as {
    dependencies: Record<string, { platforms: { android: GradleProject } }>;
  };
  return Object.values(dependencies).map(({ platforms }) => platforms.android);
}

function checkLocalModules(expoLibraries: ExpoGradleProject[]): void {
  const classNames = expoLibraries.flatMap(({ modules }) =>
    modules.map(({ classifier }) => classifier),
  );
  for (const className of LOCAL_MODULE_CLASSES) {
    assert.ok(classNames.includes(className), `Android autolinking did not find ${className}`);
  }
}

async function checkPermissions(appManifest: Manifest, libraries: GradleProject[]): Promise<void> {
  const libraryManifests = await Promise.all(
    libraries
      .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
      .filter(existsSync)
      // readAndroidManifestAsync rejects the empty manifests that many libraries have.
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath }) as Promise<Manifest>),
  );
  const declarations = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

async function checkBackupRules(appManifest: Manifest, appDirectory: string): Promise<void> {
  const attributes = getMainApplicationOrThrow(appManifest).$;
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = await XML.readXMLAsync({
    path: path.join(appDirectory, 'src/main/res/xml/data_extraction_rules.xml'),
  });
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
  const expectedSection = [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }];
  // The XML parser creates objects without a prototype, which deepEqual would report as different.
  assert.deepEqual(structuredClone(rules), {
    'data-extraction-rules': {
      'cloud-backup': expectedSection,
      'device-transfer': expectedSection,
    },
  });
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const appManifest = await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH));
  const expoLibraries = findExpoLibraries(projectDirectory);
  const libraries = [...expoLibraries, ...findReactNativeLibraries(projectDirectory)];

  checkLocalModules(expoLibraries);
  await checkPermissions(appManifest, libraries);
  await checkBackupRules(appManifest, appDirectory);
}
