const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)
`;

/** Keeps the documents folder out of iCloud. AsyncStorage already excludes its own. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!LAUNCH.test(contents)) {
      throw new Error("AppDelegate has no launch method in which to turn backup off.");
    }
    if (!contents.includes(EXCLUDE_DOCUMENTS)) {
      project.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_DOCUMENTS}`);
    }
    return project;
  });
