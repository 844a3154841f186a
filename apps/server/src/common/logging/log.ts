export type { Logger as Log } from "pino";

/** Injection token for the process's pino logger. */
export const LOG = Symbol("log");
