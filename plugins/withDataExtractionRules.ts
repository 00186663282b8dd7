import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';
// Android traverses each domain separately, so excluding `root` does not exclude the others.
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function withRulesResource(config: ExpoConfig): ExpoConfig {
  const rules = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);
}

/** From Android 12, `allowBackup: false` alone can still permit a device-to-device transfer. */
export default function withDataExtractionRules(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}
