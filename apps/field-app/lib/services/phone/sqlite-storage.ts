import { Storage } from "expo-sqlite/kv-store";

import type { KeyValueStore } from "../services";

let lastCall: Promise<unknown> = Promise.resolve();

/** expo-sqlite runs calls on a pool of threads, where an older value could land over a newer one. */
function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
  return (lastCall = lastCall.then(call, call));
}

export const sqliteStorage: KeyValueStore = {
  read: (key) => inTurn(() => Storage.getItemAsync(key)),
  write: (key, value) => inTurn(() => Storage.setItemAsync(key, value)),
  remove: (keys) => inTurn(() => Storage.multiRemove(keys)),
  keys: () => inTurn(() => Storage.getAllKeysAsync()),
};
