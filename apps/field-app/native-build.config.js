const {
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withInfoPlist,
} = require("expo/config-plugins");

const IOS_KEY = "GOOGLE_MAPS_IOS_KEY";
const ANDROID_KEY = "GOOGLE_MAPS_ANDROID_KEY";

/** A mod runs only as a native project is made, so bundling and serving need no setting. */
function refuseWithout(names, platform) {
  return (config) => {
    const missing = names.filter((name) => !process.env[name]?.trim());
    if (missing.length > 0)
      throw new Error(
        `An ${platform} build needs ${missing.join(" and ")}: set in .env, then run "expo prebuild --clean"`,
      );
    return config;
  };
}

/** What `allowBackup` does on Android. iOS has no such setting, and expo-sqlite no such option. */
function keepDatabaseOutOfBackups(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: "kerbhound-no-backup",
    comment: "//",
    src: config.modResults.contents,
    anchor: /return super\.application\(.*didFinishLaunchingWithOptions/,
    offset: 0,
    newSrc: `
    var databases = URL.documentsDirectory.appendingPathComponent("SQLite")
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? databases.setResourceValues(noBackup)`,
  }).contents;
  return config;
}

/** What both phone entries' builds share. One without its map key or `otherSettings` is refused. */
exports.withBuildSettings = (base, otherSettings = []) => {
  const keys = {
    iosGoogleMapsApiKey: process.env[IOS_KEY]?.trim(),
    androidGoogleMapsApiKey: process.env[ANDROID_KEY]?.trim(),
  };
  let config = { ...base, plugins: [...base.plugins, ["react-native-maps", keys]] };
  config = withAppDelegate(config, keepDatabaseOutOfBackups);
  config = withInfoPlist(config, refuseWithout([IOS_KEY, ...otherSettings], "iOS"));
  return withAndroidManifest(config, refuseWithout([ANDROID_KEY, ...otherSettings], "Android"));
};
