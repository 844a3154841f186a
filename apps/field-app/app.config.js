const { createRunOncePlugin } = require("expo/config-plugins");

const { withBuildSettings } = require("./native-build.config");

const SERVER_URL = "KERBHOUND_SERVER_URL";

function readServerUrl() {
  const given = process.env[SERVER_URL]?.trim();
  if (!given) return undefined;
  const url = URL.parse(given);
  // Paths are appended to it, and both systems refuse plain HTTP from a release build.
  if (url?.protocol !== "https:" || url.href !== url.origin + url.pathname)
    throw new Error(`${SERVER_URL} must be a plain https address, like https://fleet.example.com`);
  return url.href.replace(/\/+$/, "");
}

/** Expo applies the dev client's plugin wherever it finds the package, unless it has run already. */
const withoutDevClient = createRunOncePlugin((config) => config, "expo-dev-client");

module.exports = ({ config }) =>
  withoutDevClient(
    withBuildSettings({ ...config, extra: { serverUrl: readServerUrl() } }, [SERVER_URL]),
  );
