import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import appJson from "@kerbhound/field-app/app.json";

import { device, SERVER_URL } from "./device.ts";

async function permission(name) {
  const granted = device.allows[name] && device.prompts.includes(name);
  return { granted, status: granted ? "granted" : "denied", canAskAgain: false };
}

function prompt(name) {
  device.prompts.push(name);
  return permission(name);
}

/** The native halves of Expo's modules, by name. Their JavaScript is the real one. */
export const EXPO_MODULES = {
  ExpoCamera: {
    getCameraPermissionsAsync: () => permission("camera"),
    requestCameraPermissionsAsync: () => prompt("camera"),
  },
  ExpoCrypto: { randomUUID },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: () => prompt("camera"),
    launchCameraAsync: () =>
      new Promise(
        () => (device.pendingPhoto = { uri: "file:///photo.jpg", width: 4000, height: 3000 }),
      ),
    getPendingResultAsync: async () => device.pendingPhoto && { assets: [device.pendingPhoto] },
  },
  ExpoImageManipulator: {
    // Its "picture" is the file's address, in base64.
    manipulate(uri) {
      const image = { saveAsync: async () => ({ base64: btoa(uri) }), release() {} };
      return { resize() {}, renderAsync: async () => image, release() {} };
    },
  },
  ExpoLinking: { getLinkingURL: () => device.link },
  ExpoLocation: {
    getForegroundPermissionsAsync: () => permission("location"),
    requestForegroundPermissionsAsync: () => prompt("location"),
    async watchPositionImplAsync(watchId, { mayShowUserSettingsDialog = true }) {
      if (device.position) {
        const coords = { latitude: device.position.lat, longitude: device.position.lng };
        this.emit("Expo.locationChanged", { watchId, location: { coords } });
      } else if (mayShowUserSettingsDialog) {
        device.prompts.push("turn on location");
        throw new Error("The user left location off");
      }
    },
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void device.keychain.delete(key),
  },
};

export const constants = {
  executionEnvironment: "bare",
  expoConfig: { ...appJson.expo, extra: { serverUrl: SERVER_URL } },
};

export const keyValueStore = {
  getItemAsync: async (key) => device.database.get(key) ?? null,
  getAllKeysAsync: async () => [...device.database.keys()],
  multiRemove: async (keys) => keys.forEach((key) => device.database.delete(key)),
  // SQLite's calls run on a pool of threads, where a later one can finish first.
  async setItemAsync(key, value) {
    await setImmediate();
    device.database.set(key, value);
  },
};
