import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { useMemo } from "react";
import type { z } from "zod";

import { useServices } from "../services/services";
import { useMe } from "../session/use-me";
import { cacheKey, readSaved, save } from "./saved-json";

export interface SavedCopy<Value> {
  /** Gives the copy to a query that has nothing yet, as it is or as `asData` shapes it. */
  show: (
    query: { client: QueryClient; queryKey: QueryKey },
    asData?: (value: Value) => unknown,
  ) => Promise<void>;
  keep: (value: Value) => void;
}

/** The last answer to a read, kept on the phone for a start with no network. */
export function useSavedCopy<Value>(name: string, schema: z.ZodType<Value>): SavedCopy<Value> {
  const { storage } = useServices();
  const key = cacheKey(`${name}/${useMe().fleet.id}`);
  return useMemo(
    () => ({
      show: async ({ client, queryKey }, asData) => {
        if (client.getQueryData(queryKey)) return;
        const value = await readSaved(storage, key, schema);
        if (value) client.setQueryData(queryKey, (held) => held ?? asData?.(value) ?? value);
      },
      keep: (value) => save(storage, key, value),
    }),
    [storage, key, schema],
  );
}
