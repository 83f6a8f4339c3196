const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions';
const EXCLUSION = `    for folder in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var url = try? FileManager.default.url(for: folder, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? url.setResourceValues(values)
      }
    }

`;

/** Keeps clients' plans and records out of personal iCloud backups. iOS has no setting for it. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(END_OF_LAUNCH)) {
      throw new Error('AppDelegate.swift has changed shape: update plugins/withoutCloudBackup.js.');
    }
    if (!contents.includes(EXCLUSION)) {
      mod.modResults.contents = contents.replace(END_OF_LAUNCH, EXCLUSION + END_OF_LAUNCH);
    }
    return mod;
  });
