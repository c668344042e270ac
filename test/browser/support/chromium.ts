import { existsSync } from "node:fs";
import path from "node:path";

export const APP_PORT = 4871;
export const DEMO_PORT = 4872;
export const BARE_PORT = 4873;
export const DEVTOOLS_PORT = 4874;

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name))
  )
  .find(existsSync);

// Playwright's own download of Chromium cannot play AAC, so the system's is used.
const executablePath = process.env.CHROMIUM_PATH ?? onPath;
if (!executablePath) {
  throw new Error("Install Chromium, or set CHROMIUM_PATH to it or to Chrome.");
}

const FEATURES_OFF = [
  // Each test's window would spend a second of processor time on its address bar.
  ["WebUIOmniboxPopup", "WebUIOmniboxAimPopup"],
  // This list replaces Playwright's own, of which these keep Chromium off the network,
  [
    "AimEnabled",
    "MediaRouter",
    "NetworkTimeServiceQuerying",
    "OptimizationHints",
    "PreconnectToSearch",
  ],
  // and these keep its navigations predictable.
  ["AvoidUnnecessaryBeforeUnloadCheckSync", "DestroyProfileOnBrowserClose", "PaintHolding"],
].flat();

export const launchOptions = { executablePath, args: [`--disable-features=${FEATURES_OFF}`] };
