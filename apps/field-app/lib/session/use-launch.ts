import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { z } from "zod";

import { useConnectionStore } from "../backend/connection-store";
import { useClockStore } from "../backend/server-clock";
import { savedFiltersSchema, useFilterStore } from "../filters/filter-store";
import { savedMapSchema, useMapStore } from "../map/map-store";
import { savedSelectionSchema, useSelectionStore } from "../selection/selection-store";
import { useServices } from "../services/services";
import { preferencesSchema, usePreferencesStore } from "../settings/preferences-store";
import { cacheKey, remember } from "../storage/saved-json";
import { loadFonts } from "../theme/fonts";
import { restoreSession } from "./restore-session";
import { resumeSignOut } from "./sign-out";

/** True once the fonts and all that the phone remembers have loaded. */
export function useLaunch(): boolean {
  const services = useServices();
  const [launched, setLaunched] = useState(false);
  useEffect(() => {
    const { storage, network } = services;
    void Promise.allSettled([
      loadFonts(),
      restoreSession(services),
      remember(storage, "preferences", usePreferencesStore, preferencesSchema),
      remember(storage, "clock", useClockStore, z.object({ offsetMs: z.number() })),
      remember(storage, cacheKey("filters"), useFilterStore, savedFiltersSchema),
      remember(storage, cacheKey("map"), useMapStore, savedMapSchema),
      remember(storage, cacheKey("selection"), useSelectionStore, savedSelectionSchema),
    ]).then(() => {
      setLaunched(true);
      hideSplash();
      // If the keychain cannot be read now, the next launch tries again.
      resumeSignOut(services).catch(() => {});
    });
    return network.watch((networkConnected) => useConnectionStore.setState({ networkConnected }));
  }, [services]);
  return launched;
}
