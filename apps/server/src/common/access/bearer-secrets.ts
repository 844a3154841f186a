import { hash, randomBytes } from "node:crypto";

/** 256 random bits, with a prefix that tells a person or a secret scanner what it is. */
export function newBearerSecret(prefix: "khs" | "khg"): string {
  return `${prefix}_${randomBytes(32).toString("base64url")}`;
}

/** The secret is too long to guess, so a fast hash is enough to keep it out of the database. */
export function hashBearerSecret(secret: string): string {
  return hash("sha256", secret);
}
