import { z } from "zod";
import { create } from "zustand";

import type { Units } from "../format/quantities";

export const preferencesSchema = z.object({ units: z.enum(["metric", "imperial"]) });

/** These belong to the phone, and outlast a session. */
export const usePreferencesStore = create<{ units: Units }>(() => ({ units: "metric" }));

export function useUnits(): Units {
  return usePreferencesStore(({ units }) => units);
}
