import { existsSync } from "node:fs";
import path from "node:path";

import { APP, DEV_PHONE, expo } from "./expo-cli.ts";

const KEYS = { GOOGLE_MAPS_IOS_KEY: "ios-key", GOOGLE_MAPS_ANDROID_KEY: "android-key" };
const SETTINGS = { ...KEYS, KERBHOUND_SERVER_URL: "https://fleet.example.com/api/" };

async function introspect(folder, settings) {
  const config = JSON.parse(
    await expo(folder, ["config", "--type=introspect", "--json"], settings),
  );
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, plist: ios.infoPlist, manifest, application: manifest.application[0] };
}

let app, dev;
beforeAll(async () => {
  [app, dev] = await Promise.all([introspect(APP, SETTINGS), introspect(DEV_PHONE, KEYS)]);
});

test("the server's address and each map key reach the build", () => {
  expect(app.config.extra.serverUrl).toBe("https://fleet.example.com/api");
  expect(app.plist.GMSApiKey).toBe("ios-key");
  expect(app.application["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
  });
});

test("iOS gives its own reason for each permission, and has no background mode", () => {
  const reason = expect.stringMatching(/^Kerbhound /);
  const reasons = Object.entries(app.plist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: reason,
    NSLocationWhenInUseUsageDescription: reason,
    NSPhotoLibraryUsageDescription: reason,
    // Never shown. Apple rejects a build without it, since expo-location links the motion API.
    NSMotionUsageDescription: reason,
  });
  expect(app.plist.UIBackgroundModes).toBeUndefined();
});

test("Android has only the permissions in use, drops the libraries' others, and backs nothing up", () => {
  const permissions = (rule) =>
    app.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === rule)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort()
      .join(" ");
  expect(permissions()).toBe("ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION CAMERA INTERNET VIBRATE");
  expect(permissions("remove")).toBe(
    "READ_EXTERNAL_STORAGE RECORD_AUDIO SYSTEM_ALERT_WINDOW WRITE_EXTERNAL_STORAGE",
  );
  expect(app.application.$["android:allowBackup"]).toBe("false");
});

test("the development build installs beside the app, and only it has the dev client", () => {
  const identity = ({ config, plist, manifest }) => [
    manifest.$.package,
    ...plist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
    ...config._internal.autolinkedModules.filter((name) => name === "expo-dev-client"),
  ];
  expect(identity(app)).toEqual(["com.kerbhound.field", "kerbhound", "com.kerbhound.field"]);
  expect(identity(dev)).toEqual([
    ...["com.kerbhound.field.dev", "kerbhound-dev", "com.kerbhound.field.dev"],
    ...["exp+kerbhound", "expo-dev-client"],
  ]);
});

test("both builds find their three icons and two splash pictures", () => {
  const found = (folder, { config }) =>
    [...new Set(JSON.stringify(config).match(/[^"]+\.png/g))].filter((file) =>
      existsSync(path.resolve(folder, file)),
    );
  expect(found(APP, app)).toHaveLength(5);
  expect(found(DEV_PHONE, dev)).toHaveLength(5);
});

test.each([
  [{}, "An iOS build needs GOOGLE_MAPS_IOS_KEY and KERBHOUND_SERVER_URL"],
  [
    { ...SETTINGS, GOOGLE_MAPS_ANDROID_KEY: " " },
    "An Android build needs GOOGLE_MAPS_ANDROID_KEY:",
  ],
  [{ ...KEYS, KERBHOUND_SERVER_URL: "http://fleet.example.com" }, "must be a plain https address"],
  [{ ...KEYS, KERBHOUND_SERVER_URL: "https://example.com/?a=1" }, "must be a plain https address"],
])("a native build with %j is refused", async (settings, message) => {
  await expect(introspect(APP, settings)).rejects.toThrow(message);
});
