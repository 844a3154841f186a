import { randomUUID } from "node:crypto";

import type { Response } from "express";
import type { LevelWithSilent } from "pino";
import { pinoHttp, type HttpLogger } from "pino-http";

import type { CallerRequest } from "../access/access.types.ts";
import { explainError } from "../errors/explain-error.ts";
import { Refusal } from "../errors/refusal.ts";
import type { Log } from "./log.ts";

function levelOf(request: CallerRequest, { statusCode, err }: Response): LevelWithSilent {
  if (err || statusCode >= 500) return "error";
  // Polls and reports come thousands a second, and would bury the rest.
  const routine = request.method === "GET" || request.caller?.kind === "gateway";
  return routine && statusCode < 400 ? "debug" : "info";
}

/** No header, query, body or error's own fields: any of them may hold a code, a token or a key. */
function lineFor(request: CallerRequest, { statusCode, err }: Response, ms: number): object {
  const { id, method, path, caller } = request;
  return {
    requestId: id,
    method,
    path,
    status: statusCode,
    ms,
    fleetId: caller?.fleetId,
    operatorId: caller?.kind === "operator" ? caller.id : undefined,
    ip: caller ? undefined : request.ip,
    cause: err && explainError(err),
    stack: err instanceof Refusal ? undefined : err?.stack,
  };
}

/** Writes one short line a request, under the id that the reply gives as X-Request-Id. */
export function requestLog(log: Log): HttpLogger<CallerRequest, Response> {
  return pinoHttp<CallerRequest, Response>({
    logger: log,
    wrapSerializers: false,
    serializers: { req: () => undefined },
    genReqId: (_request, response) => {
      const id = randomUUID();
      response.setHeader("X-Request-Id", id);
      return id;
    },
    customLogLevel: levelOf,
    customSuccessObject: (request, response, { responseTime }) =>
      lineFor(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      lineFor(request, response, responseTime),
  });
}
