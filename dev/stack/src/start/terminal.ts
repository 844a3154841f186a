import { styleText } from "node:util";

import { LOGINS } from "../seed/logins.ts";
import type { Mail } from "../services/inbox.ts";

function styled(style: Parameters<typeof styleText>[0], text: string): string {
  return process.stdout.isTTY && process.stdout.hasColors() ? styleText(style, text) : text;
}

export function printProgress(message: string): void {
  console.log(`${styled("dim", `${process.uptime().toFixed(0).padStart(4)} s`)}  ${message}`);
}

export function printOutputOf(source: string): (line: string) => void {
  return (line) => {
    if (line.trim()) console.log(`${styled("dim", source.padStart(6))}  ${line}`);
  };
}

export function printMail({ to, code, subject }: Mail): void {
  printOutputOf("mail")(
    code ? `Sign-in code for ${to}: ${styled("bold", code)}` : `${to}: ${subject}`,
  );
}

export function printWelcome(address: string, onPhone: boolean): void {
  const where = onPhone ? "Open this in the development build" : "Kerbhound is running";
  console.log(`
  ${where}: ${styled(["bold", "cyan"], address)}

  Supervisor  ${styled("bold", LOGINS.supervisor.email)}
  Operator    ${styled("bold", LOGINS.operator.email)}

  Sign-in codes appear here. Ctrl-C stops everything and keeps the data.
`);
}
