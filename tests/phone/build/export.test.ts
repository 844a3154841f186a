import { mkdtemp, readFile, rm } from "node:fs/promises";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";

import { LOGINS } from "../../../dev/stack/src/seed/logins.ts";
import { APP, DEV_PHONE, expo } from "./expo-cli.ts";

const COLD_EXPORT_MS = 15 * 60_000;
// Left to itself, Metro uses one of two cores.
const EVERY_CORE = `--max-workers=${availableParallelism()}`;
const OUTSIDE_THE_PRODUCT = /^\/(dev|tests)\/|^\/(apps|packages)\/[^/]+\/tests\/|leaflet/;
const DEV_WORDS = ["devPush", ...Object.values(LOGINS).map(({ email }) => email)];

let folder;
beforeAll(async () => void (folder = await mkdtemp(path.join(tmpdir(), "kerbhound-export-"))));
afterAll(() => rm(folder, { recursive: true }));

const read = (file) => readFile(path.join(folder, file));

/** The Hermes bytecode, and the files that went into it. */
async function readBundle(file) {
  return { bytecode: await read(file), sources: JSON.parse(await read(`${file}.map`)).sources };
}

function devTraces({ bytecode, sources }) {
  return [
    ...sources.filter((file) => OUTSIDE_THE_PRODUCT.test(file)),
    ...DEV_WORDS.filter((word) => bytecode.includes(word)),
  ];
}

jest.setTimeout(COLD_EXPORT_MS);

test("the app exports for both systems with no setting, and with nothing of dev/ or tests/", async () => {
  await expo(APP, ["export", "--output-dir", folder, "--source-maps", EVERY_CORE]);
  const { ios, android } = JSON.parse(await read("metadata.json")).fileMetadata;
  for (const platform of [ios, android]) {
    const bundle = await readBundle(platform.bundle);
    expect(bundle.sources).toContain("/apps/field-app/lib/services/phone/google-map-surface.tsx");
    expect(devTraces(bundle)).toEqual([]);
  }
});

test("the phone's dev entry compiles, and the same check finds its stand-ins", async () => {
  // As Gradle does it, but from the app's folder, for which Metro has compiled the libraries already.
  await expo(APP, [
    ...["export:embed", "--platform=android", "--dev=false", "--bytecode", EVERY_CORE],
    "--unstable-transform-profile=hermes-stable",
    `--entry-file=${path.join(DEV_PHONE, "index.tsx")}`,
    `--bundle-output=${path.join(folder, "dev.hbc")}`,
    `--sourcemap-output=${path.join(folder, "dev.hbc.map")}`,
  ]);
  expect(devTraces(await readBundle("dev.hbc"))).toEqual(
    expect.arrayContaining(["/dev/stand-ins/src/local-push-channel.ts", "devPush"]),
  );
});
