import { defineConfig } from "@playwright/test";

import { APP_PORT, BARE_PORT, DEMO_PORT, launchOptions } from "./test/browser/support/chromium";

const serve = (folder: string, port: number) => ({
  command: `serve --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${port} ${folder}`,
  env: { NO_UPDATE_CHECK: "1" },
  port,
});

export default defineConfig({
  fullyParallel: true,
  // The tests mostly wait for the 400 ms tap gate, so more run at once than there are cores.
  workers: 6,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions,
    // The offline test lets it in. In every other, it would only download the whole site again.
    serviceWorkers: "block",
  },
  projects: [
    { name: "test", testDir: "test/browser" },
    { name: "bench", testDir: "test/bench", testMatch: "*.bench.ts", timeout: 2_400_000 },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "*.ts" },
  ],
  webServer: [
    serve("dist", APP_PORT),
    serve("dev/dist", DEMO_PORT),
    serve("test/bench/bare/dist", BARE_PORT),
  ],
});
