import { expect, test } from "vitest";

import { readSettings } from "../src/config/settings.ts";

const REQUIRED = {
  DATABASE_URL: "postgres://db.example.com/kerbhound",
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "Kerbhound <sign-in@example.com>",
  AUTH_SECRET: "s".repeat(32),
};

test("by default the server listens on loopback and believes no proxy", () => {
  expect(readSettings({ ...REQUIRED, PORT: "", PUSH_RELAY_URL: "" })).toEqual({
    ...REQUIRED,
    HOST: "127.0.0.1",
    PORT: 3000,
    TRUST_PROXY: 0,
    LOG_LEVEL: "info",
  });
});

test.each([
  ["2", 2],
  ["true", 1],
  ["false", 0],
  ["loopback, 10.0.0.0/8,::1", ["loopback", "10.0.0.0/8", "::1"]],
])("TRUST_PROXY=%s is read as %j", (TRUST_PROXY, value) => {
  expect(readSettings({ ...REQUIRED, TRUST_PROXY }).TRUST_PROXY).toEqual(value);
});

test.each([
  ["DATABASE_URL", "mysql://root:hunter2@db.example.com"],
  ["SMTP_URL", "smtp:hunter2"],
  ["SMTP_URL", "hunter2"],
  ["SMTP_URL", "smtps://kim:50%off@mail.example.com"],
  ["PUSH_RELAY_URL", "hunter2"],
  ["PUSH_RELAY_URL", "https://kim:hunter2@push.example.com"],
  ["PUSH_RELAY_TOKEN", "hunter\n2"],
  ["AUTH_SECRET", "hunter2"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "nginx"],
  ["LOG_LEVEL", "loud"],
])("a wrong %s is named, and its value is not repeated", (name, value) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });
  expect(read).toThrow(`${name}: must be`);
  expect(read).not.toThrow(value);
});
