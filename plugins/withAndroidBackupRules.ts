import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(projectRoot, 'plugins/backupRules'), resourceDirectory, {
        recursive: true,
      });
      return modConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Excludes all data from cloud backup, and keeps device transfer of the database and photos.
 * `allowBackup` stays true, because false also disables device transfer before Android 12.
 */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleFiles, withRuleAttributes]);

export default withAndroidBackupRules;
