import { router } from "expo-router";

/** With `reserve`, the spot opens with its Reserve sheet up and as many of them picked as fit. */
export function openSpot(id: string, { reserve }: { reserve?: readonly string[] } = {}): void {
  router.navigate({
    pathname: "/spots/[id]",
    params: { id, ...(reserve && { reserve: reserve.join() }) },
  });
}

/** Without an id, for a new spot. */
export function openSpotEditor(id?: string): void {
  router.navigate(id ? `/spots/${id}/edit` : "/spots/new");
}
