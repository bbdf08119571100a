const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_FROM_BACKUP = `
    var recordsFolder = URL.documentsDirectory.appendingPathComponent("SQLite")
    var withoutBackup = URLResourceValues()
    withoutBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: recordsFolder, withIntermediateDirectories: true)
    try? recordsFolder.setResourceValues(withoutBackup)`;

/**
 * Keeps the folder of databases and photos out of an iPhone's backups, so that what the app calls
 * "only on this device" is so. No Expo module can set that flag.
 */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-system-backup',
      comment: '//',
      src: project.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
    }).contents;
    return project;
  });
