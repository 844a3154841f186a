import { randomUUID } from "node:crypto";

import type { RequestHandler, Response } from "express";
import type { Level } from "pino";

import type { CallerRequest } from "../access/access.types.ts";
import { explainError } from "../errors/explain-error.ts";
import { Refusal } from "../errors/refusal.ts";
import type { Log } from "./log.ts";

const REQUEST_ID = "X-Request-Id";

/** No header, query, body or error's own fields: any of them may hold a code, a token or a key. */
function lineFor(response: Response): object {
  const { method, path, caller, ip }: CallerRequest = response.req;
  return {
    requestId: response.getHeader(REQUEST_ID),
    method,
    path,
    fleetId: caller?.fleetId,
    operatorId: caller?.kind === "operator" ? caller.id : undefined,
    ip: caller ? undefined : ip,
  };
}

function levelOf(request: CallerRequest, status: number): Level {
  // Polls and reports come thousands a second, and would bury the rest.
  const routine = request.method === "GET" || request.caller?.kind === "gateway";
  return routine && status < 400 ? "debug" : "info";
}

/**
 * Writes one short line a request, under an id that the reply carries too. Not pino-http, which
 * builds a logger for every poll, written or not.
 */
export function requestLog(log: Log): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.setHeader(REQUEST_ID, randomUUID());
    response.on("close", () => {
      const level = levelOf(request, response.statusCode);
      if (!log.isLevelEnabled(level)) return;
      const line = { ...lineFor(response), ms: Math.round(performance.now() - startedAt) };
      if (response.headersSent) log[level]({ ...line, status: response.statusCode }, "Answered");
      else log[level](line, "The caller hung up");
    });
    next();
  };
}

/** A line of its own, since the caller may have hung up long before the failure. */
export function logFailure(log: Log, response: Response, error: unknown): void {
  const stack = error instanceof Error && !(error instanceof Refusal) ? error.stack : undefined;
  log.error({ ...lineFor(response), cause: explainError(error), stack }, "A request failed");
}
