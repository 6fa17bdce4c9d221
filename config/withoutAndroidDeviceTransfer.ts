import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const xmlDirectory = path.join(await AndroidConfig.Paths.getResourceFolderAsync(projectRoot), 'xml');
      await mkdir(xmlDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'config', 'dataExtractionRules.xml'),
        path.join(xmlDirectory, `${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup: false` stops only cloud backup. A device-to-device transfer needs extraction rules. */
export const withoutAndroidDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
