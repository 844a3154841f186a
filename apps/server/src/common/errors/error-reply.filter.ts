import { STATUS_CODES } from "node:http";

import type { ErrorReply } from "@kerbhound/domain/primitives";
import {
  Catch,
  HttpException,
  Inject,
  type ArgumentsHost,
  type ExceptionFilter,
} from "@nestjs/common";
import type { Response } from "express";

import { LOG, type Log } from "../logging/log.ts";
import { logFailure } from "../logging/request-log.ts";
import { Refusal } from "./refusal.ts";

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark the caller's faults with a status.
  const status =
    error instanceof HttpException ? error.getStatus() : (error as { status?: unknown }).status;
  if (error instanceof Error && typeof status === "number" && status >= 400 && status < 500) {
    const code = String(STATUS_CODES[status]).toLowerCase().replaceAll(" ", "_");
    return new Refusal(status, code, error.message);
  }
  return new Refusal(500, "server_error", "The server hit a problem. Try again.");
}

@Catch()
export class ErrorReplyFilter implements ExceptionFilter {
  constructor(@Inject(LOG) private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, details } = asRefusal(error);
    if (status >= 500) logFailure(this.log, response, error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (status === 401) response.setHeader("WWW-Authenticate", "Bearer");
    response.status(status).json({ error: { code, message, details } } satisfies ErrorReply);
  }
}
