import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** Whom the limits count: an IPv4 address, or an IPv6 /64, all of which one subscriber holds. */
export const Requester = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const { ip = "" } = context.switchToHttp().getRequest<Request>();
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return ipaddr.fromByteArray(address.toByteArray().fill(0, 8)).toString();
});
