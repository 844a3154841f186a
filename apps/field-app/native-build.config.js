const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const IOS_KEY = "GOOGLE_MAPS_IOS_KEY";
const ANDROID_KEY = "GOOGLE_MAPS_ANDROID_KEY";

/** A mod runs only as a native project is made, so bundling and serving need no setting. */
function refuseWithout(names, platform) {
  return (config) => {
    const missing = names.filter((name) => !process.env[name]?.trim());
    if (missing.length > 0)
      throw new Error(
        `An ${platform} build needs ${missing.join(" and ")}: see docs/phone-build.md`,
      );
    return config;
  };
}

/** Adds Google's map, and refuses a native build that lacks its key or one of `otherSettings`. */
exports.withBuildSettings = (base, otherSettings = []) => {
  const keys = {
    iosGoogleMapsApiKey: process.env[IOS_KEY]?.trim(),
    androidGoogleMapsApiKey: process.env[ANDROID_KEY]?.trim(),
  };
  let config = { ...base, plugins: [...base.plugins, ["react-native-maps", keys]] };
  config = withInfoPlist(config, refuseWithout([IOS_KEY, ...otherSettings], "iOS"));
  return withAndroidManifest(config, refuseWithout([ANDROID_KEY, ...otherSettings], "Android"));
};
