import { SECOND_MS } from "@kerbhound/domain/durations";
import ipaddr from "ipaddr.js";
import type { SMTPTransportOptions } from "nodemailer";

/** Someone is waiting on the sign-in screen, so a silent server is given up on early. */
const PATIENCE_MS = 7 * SECOND_MS;

function isLoopback(host: string): boolean {
  return (
    host === "localhost" || (ipaddr.isValid(host) && ipaddr.process(host).range() === "loopback")
  );
}

/** Codes leave the machine only under TLS. The address's query is not read, as it could undo that. */
export function smtpOptions(smtpUrl: string): SMTPTransportOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, "").toLowerCase();
  const secure = protocol === "smtps:";
  return {
    host,
    port: Number(port || (secure ? 465 : 587)),
    secure,
    requireTLS: !isLoopback(host),
    ignoreTLS: isLoopback(host),
    ...(username && {
      auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    }),
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  };
}
