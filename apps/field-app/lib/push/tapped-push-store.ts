import { create } from "zustand";

/** A tap that has not been acted on. It outlasts a session, since it may have to wait for sign-in. */
export const useTappedPushStore = create<{ insightId: string | null }>(() => ({ insightId: null }));
