import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const APP = path.join(__dirname, "../../../apps/field-app");
export const DEV_PHONE = path.join(__dirname, "../../../dev/phone");

/** Runs Expo offline, with no build setting but those given, and resolves to what it printed. */
export async function expo(cwd, words, settings = {}) {
  const env = {
    ...process.env,
    NODE_ENV: undefined,
    JEST_WORKER_ID: undefined,
    EXPO_NO_DOTENV: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    KERBHOUND_SERVER_URL: undefined,
    GOOGLE_MAPS_IOS_KEY: undefined,
    GOOGLE_MAPS_ANDROID_KEY: undefined,
    ...settings,
  };
  const command = [require.resolve("expo/bin/cli"), ...words];
  return (await promisify(execFile)(process.execPath, command, { cwd, env })).stdout;
}
