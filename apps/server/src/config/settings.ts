import { z } from "zod";

const PROXY_RULE =
  "must be the number of proxies, or their addresses and subnets with commas between";
const proxySchema = z.union(
  [z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  PROXY_RULE,
);

const trustProxySchema = z.union(
  [
    z.coerce.number().int().min(0),
    // To Express "true" means believing any X-Forwarded-For. Here it means one proxy.
    z.stringbool().transform(Number),
    z
      .string()
      .transform((list) => list.split(",").map((proxy) => proxy.trim()))
      .pipe(z.array(proxySchema)),
  ],
  PROXY_RULE,
);

function hasReadableLogin(address: string): boolean {
  const { username, password } = new URL(address);
  try {
    decodeURIComponent(`${username}:${password}`);
    return true;
  } catch {
    return false;
  }
}

function hasNoLogin(address: string): boolean {
  const { username, password } = new URL(address);
  return !username && !password;
}

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: "must be an smtp:// or smtps:// address",
      abort: true,
    })
    .refine(hasReadableLogin, "must be percent-encoded in its user and password, with % as %25"),
  MAIL_FROM: z.string("must be the sender's address").includes("@"),
  AUTH_SECRET: z.string("must be a secret of 32 characters or more").min(32),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  // Past these rules fetch would refuse every push, and quote the secret in the logged error.
  PUSH_RELAY_URL: z
    .url({ protocol: /^https?$/, error: "must be an http(s) address", abort: true })
    .refine(hasNoLogin, "must be free of a user and password. Use PUSH_RELAY_TOKEN")
    .optional(),
  PUSH_RELAY_TOKEN: z
    .string()
    .trim()
    .regex(/^[ -~]*$/, "must be one line of ASCII text")
    .optional(),
  TRUST_PROXY: trustProxySchema.default(0),
  LOG_LEVEL: z
    .enum(
      ["silent", "error", "warn", "info", "debug"],
      "must be silent, error, warn, info or debug",
    )
    .default("info"),
});
export type Settings = z.infer<typeof settingsSchema>;

const mailSettingsSchema = settingsSchema.pick({ SMTP_URL: true, MAIL_FROM: true });
export type MailSettings = z.infer<typeof mailSettingsSchema>;

/** All that a process needs if it signs nobody in. */
const coreSettingsSchema = settingsSchema.omit({
  SMTP_URL: true,
  MAIL_FROM: true,
  AUTH_SECRET: true,
});
export type CoreSettings = z.infer<typeof coreSettingsSchema>;

/** Injection token for {@link Settings}, of which an admin command has only {@link CoreSettings}. */
export const SETTINGS = Symbol("settings");

function readerOf<Values>(schema: z.ZodType<Values>): (environment: NodeJS.ProcessEnv) => Values {
  return (environment) => {
    const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    const result = schema.safeParse(given);
    if (result.success) return result.data;
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in given ? `  ${name}: ${message}` : `  ${name} is missing: it ${message}`;
    });
    throw new Error(["Kerbhound cannot start with these settings:", ...new Set(lines)].join("\n"));
  };
}

export const readSettings = readerOf(settingsSchema);
export const readCoreSettings = readerOf(coreSettingsSchema);
export const readMailSettings = readerOf(mailSettingsSchema);
