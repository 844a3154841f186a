const { withBuildSettings } = require("@kerbhound/field-app/native-build.config");

// The app names its pictures from its own folder.
const app = JSON.parse(
  JSON.stringify(require("@kerbhound/field-app/app.json").expo).replaceAll(
    "./assets/",
    "../../apps/field-app/assets/",
  ),
);
// Unset while the build is made: it takes its config from the dev stack each time it connects.
const origin = process.env.KERBHOUND_DEV_ORIGIN;

/** Under a name of its own, so that it installs beside the real app. */
module.exports = withBuildSettings({
  ...app,
  name: `${app.name} Dev`,
  scheme: `${app.scheme}-dev`,
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
  extra: { devOrigin: origin, serverUrl: origin && `${origin}/api` },
});
