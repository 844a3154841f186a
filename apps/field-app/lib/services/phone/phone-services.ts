import axios from "axios";
import Constants from "expo-constants";
import { openURL } from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { z } from "zod";

import { expoLocationSource } from "../expo-location-source";
import { expoPhotoPicker } from "../expo-photo-picker";
import { createNetinfoMonitor } from "../netinfo-monitor";
import type { Services, TokenStore } from "../services";
import { CameraScanner } from "./camera-scanner";
import { GoogleMapSurface } from "./google-map-surface";
import { sqliteStorage } from "./sqlite-storage";

/** A backup restored to another phone must not carry the session along. */
const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function keychainSlot(key: string): TokenStore {
  return {
    read: () => SecureStore.getItemAsync(key),
    write: (token) => SecureStore.setItemAsync(key, token, THIS_PHONE_ONLY),
    clear: () => SecureStore.deleteItemAsync(key),
  };
}

/** Only a phone's entry may import this file: its libraries break a browser as they load. */
export function createPhoneServices(): Services {
  const serverUrl = z
    .url("The app was built without KERBHOUND_SERVER_URL")
    .parse(Constants.expoConfig?.extra?.serverUrl);
  return {
    http: axios.create({ baseURL: serverUrl }),
    tokenStore: keychainSlot("kerbhound.token"),
    endedTokenStore: keychainSlot("kerbhound.ended-token"),
    storage: sqliteStorage,
    photos: expoPhotoPicker,
    location: expoLocationSource,
    network: createNetinfoMonitor(serverUrl),
    openLink: openURL,
    push: null,
    MapSurface: GoogleMapSurface,
    CodeScanner: CameraScanner,
  };
}
