import { Logger } from "graphile-worker";

import type { Log } from "../logging/log.ts";

/** Only the message is passed on, since a job's payload can hold a push token. */
export function workerLogger(log: Log): Logger {
  return new Logger(() => (level, message) => {
    if (level === "error" || level === "warning") log.warn(message);
    else log.debug(message);
  });
}
