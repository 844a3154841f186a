import { z } from "zod";

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string("must be the sender's address").includes("@"),
  AUTH_SECRET: z.string("must be a secret of 32 characters or more").min(32),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: "must be an http(s) address" }).optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Injection token for {@link Settings}. */
export const SETTINGS = Symbol("settings");

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `  ${name}: ${message}` : `  ${name} is missing: it ${message}`;
  });
  throw new Error(["Kerbhound cannot start with these settings:", ...lines].join("\n"));
}
