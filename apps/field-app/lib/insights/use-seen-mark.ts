import { timeSchema } from "@kerbhound/domain/primitives";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useServices } from "../services/services";
import { useMe } from "../session/use-me";
import { readSaved, save } from "../storage/saved-json";

/** When the newest insight that the user has seen was raised. Null for none; undefined at first. */
export type SeenMark = string | null | undefined;

export function isPastMark(createdAt: string, mark: SeenMark): boolean {
  return mark === null || (mark !== undefined && Date.parse(createdAt) > Date.parse(mark));
}

/** Kept by operator and not in the cache, so that a shift starts with what is new since the last. */
export function useSeenMark(): [SeenMark, (createdAt: string) => void] {
  const { storage } = useServices();
  const client = useQueryClient();
  const key = `insights-seen/${useMe().operator.id}`;
  const { data: mark } = useQuery({
    queryKey: [key],
    queryFn: async () => (await readSaved(storage, key, timeSchema)) ?? null,
    staleTime: "static",
  });
  const moveMark = useCallback(
    (createdAt: string) => {
      client.setQueryData([key], createdAt);
      save(storage, key, createdAt);
    },
    [client, storage, key],
  );
  return [mark, moveMark];
}
