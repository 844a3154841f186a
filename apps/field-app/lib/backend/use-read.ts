import type { Paged } from "@kerbhound/domain/primitives";
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useInView } from "../navigation/in-view";
import type { SavedCopy } from "../storage/use-saved-copy";
import { useBackend, type Call } from "./backend";
import { isRefusal } from "./call-failure";

/** Keys follow paths, so invalidating `pathKey("/tasks")` refreshes every list and detail under it. */
export function pathKey(path: string): string[] {
  return path.split("/").slice(1);
}

/** Builds a path from ids that may come from a link, which must stay one segment each. */
export function pathTo(...segments: string[]): string {
  return `/${segments.map(encodeURIComponent).join("/")}`;
}

/** A `refetchInterval` for one record, which stops once the server says that there is none. */
export function untilRefused(
  everyMs: number,
): (query: { state: { error: Error | null } }) => number | false {
  return ({ state }) => !isRefusal(state.error) && everyMs;
}

/** A query that rests while its screen is hidden, and refreshes when it shows again. */
export function useRead<Reply>(
  call: Call<Reply>,
  options: Omit<UseQueryOptions<Reply>, "queryKey" | "queryFn"> = {},
): UseQueryResult<Reply> {
  const backend = useBackend();
  return useQuery({
    queryKey: call.params ? [...pathKey(call.path), call.params] : pathKey(call.path),
    queryFn: () => backend(call),
    subscribed: useInView(),
    ...options,
  });
}

export type PagedRead<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface PagedOptions<Page> {
  refetchInterval?: number;
  enabled?: boolean;
  copy?: SavedCopy<Page>;
}

/** The same for a list that is paged with `?after=`. A `copy` holds its first page. */
export function usePagedRead<Page extends Paged<unknown>>(
  call: Call<Page>,
  { copy, ...options }: PagedOptions<Page> = {},
): PagedRead<Page> {
  const backend = useBackend();
  return useInfiniteQuery({
    queryKey: [...pathKey(call.path), { ...call.params, paged: true }],
    queryFn: async (query) => {
      const after = query.pageParam;
      await copy?.show(query, (page) => ({ pages: [page], pageParams: [null] }));
      const page = await backend({ ...call, params: { ...call.params, after } });
      if (after === null) copy?.keep(page);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page) => page.next,
    subscribed: useInView(),
    ...options,
  });
}
