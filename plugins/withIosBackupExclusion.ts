import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** Every directory that lib/device uses under Documents. The flag covers a directory's contents. */
const EXCLUDED_DIRECTORY_NAMES = ['SQLite', 'snapshots', 'quarantine'];

const SWIFT_SOURCE = `    for directoryName in ${JSON.stringify(EXCLUDED_DIRECTORY_NAMES)} {
      var directory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Failed to exclude %@ from backup: %@", directoryName, error.localizedDescription)
      }
    }`;

/** Sets the exclusion flag at each launch, before JavaScript starts. No Expo module exposes it. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'misoka-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
