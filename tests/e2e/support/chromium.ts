import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** The installed browser. Playwright downloads none. */
function findChromium() {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it.");
  return found;
}

const FEATURES_OFF = [
  // The address bar's pop-ups cost every window a process of its own.
  ...["WebUIOmniboxPopup", "WebUIOmniboxAimPopup", "SpareRendererForSitePerProcess"],
  // This list replaces Playwright's, which keeps these from using the network or dropping input.
  ...["AimEnabled", "MediaRouter", "NetworkTimeServiceQuerying", "OptimizationHints"],
  ...["PreconnectToSearch", "LensOverlay", "HttpsUpgrades", "PaintHolding"],
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [`--disable-features=${FEATURES_OFF}`],
};
