import type { z } from "zod";
import type { StoreApi } from "zustand";

import type { KeyValueStore } from "../services/services";

const CACHE_PREFIX = "cache/";

/** A key for what can be fetched or chosen again. All such keys are cleared when a session ends. */
export function cacheKey(name: string): string {
  return CACHE_PREFIX + name;
}

export async function clearCache(storage: KeyValueStore): Promise<void> {
  await storage.remove((await storage.keys()).filter((key) => key.startsWith(CACHE_PREFIX)));
}

/** Undefined if the value is missing or damaged, so use it only for what can be lost. */
export async function readSaved<Value>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await storage.read(key)) ?? ""));
  } catch {
    return undefined;
  }
}

/** Best effort: a full disk must not stop the work that the value only remembers. */
export function save(storage: KeyValueStore, key: string, value: unknown): void {
  storage.write(key, JSON.stringify(value)).catch(() => {});
}

/** Restores the fields of a store that `schema` names, then saves them whenever they change. */
export async function remember<State extends object>(
  storage: KeyValueStore,
  key: string,
  store: StoreApi<State>,
  schema: z.ZodObject & z.ZodType<Partial<NoInfer<State>>>,
): Promise<void> {
  store.setState((await readSaved<Partial<State>>(storage, key, schema)) ?? {});
  const fields = Object.keys(schema.shape) as (keyof State)[];
  store.subscribe((state, before) => {
    if (fields.every((field) => state[field] === before[field])) return;
    const { data } = (schema as z.ZodType).safeEncode(state);
    if (data) save(storage, key, data);
  });
}
