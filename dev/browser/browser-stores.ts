import type { KeyValueStore, TokenStore } from "@kerbhound/field-app/lib/services/services";
import { createStore, delMany, get, keys, set } from "idb-keyval";

const TOKEN_KEY = "kerbhound.token";
const table = createStore("kerbhound", "values");

export function hasStoredToken(): boolean {
  return TOKEN_KEY in localStorage;
}

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

export const indexedStorage: KeyValueStore = {
  read: async (key) => (await get<string>(key, table)) ?? null,
  write: (key, value) => set(key, value, table),
  remove: (names) => delMany(names, table),
  keys: () => keys<string>(table),
};
