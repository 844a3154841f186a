import type { Inbox } from "../services/inbox.ts";
import type { ServerCaller } from "../services/server-caller.ts";

/** The running server, by the same doors that a real fleet uses. */
export interface Backend {
  admin: <Reply>(words: string[]) => Promise<Reply>;
  callerWith: (token?: string) => ServerCaller;
  inbox: Inbox;
}
