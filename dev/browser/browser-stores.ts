import type { KeyValueStore, TokenStore } from "@kerbhound/field-app/lib/services/services";
import { createStore, delMany, get, keys, set } from "idb-keyval";

const TOKEN_KEY = "kerbhound.token";
const table = createStore("kerbhound", "values");

export function hasStoredToken(): boolean {
  return TOKEN_KEY in localStorage;
}

function tokenSlot(key: string): TokenStore {
  return {
    read: async () => localStorage.getItem(key),
    write: async (token) => localStorage.setItem(key, token),
    clear: async () => localStorage.removeItem(key),
  };
}

export const tokenStore = tokenSlot(TOKEN_KEY);
export const endedTokenStore = tokenSlot("kerbhound.ended-token");

export const indexedStorage: KeyValueStore = {
  read: async (key) => (await get<string>(key, table)) ?? null,
  write: (key, value) => set(key, value, table),
  remove: (names) => delMany(names, table),
  keys: () => keys<string>(table),
};
