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

/** For each platform, the Hermes bytecode and the files that went into it. */
async function exportBundles(project, platforms) {
  const folder = await mkdtemp(path.join(tmpdir(), "kerbhound-export-"));
  const read = (file) => readFile(path.join(folder, file));
  try {
    const chosen = platforms.map((platform) => `--platform=${platform}`);
    await expo(project, ["export", "--output-dir", folder, "--source-maps", EVERY_CORE, ...chosen]);
    const { fileMetadata } = JSON.parse(await read("metadata.json"));
    return await Promise.all(
      platforms.map(async (platform) => {
        const { bundle } = fileMetadata[platform];
        const { sources } = JSON.parse(await read(`${bundle}.map`));
        return { bytecode: await read(bundle), sources };
      }),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

function devTraces({ bytecode, sources }) {
  return [
    ...sources.filter((file) => OUTSIDE_THE_PRODUCT.test(file)),
    ...DEV_WORDS.filter((word) => bytecode.includes(word)),
  ];
}

jest.setTimeout(COLD_EXPORT_MS);

test("the app exports for both systems with no setting, and with nothing of dev/ or tests/", async () => {
  for (const bundle of await exportBundles(APP, ["ios", "android"])) {
    expect(bundle.sources).toContain("/apps/field-app/lib/services/phone/google-map-surface.tsx");
    expect(devTraces(bundle)).toEqual([]);
  }
});

test("the phone's dev entry exports, and the same check finds its stand-ins", async () => {
  const [bundle] = await exportBundles(DEV_PHONE, ["android"]);
  expect(devTraces(bundle)).toEqual(
    expect.arrayContaining(["/dev/stand-ins/src/local-push-channel.ts", "devPush"]),
  );
});
