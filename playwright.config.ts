import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./e2e/launchOptions";

const UNWANTED_FEATURES = [
  // The address bar would start a renderer of its own for every test.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This list replaces Playwright's, so it repeats what keeps the browser steady and off the network.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, so that only a fault reaches them and a busy machine does not.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${process.env.DAYLARK_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions([
      "--disable-gpu",
      `--disable-features=${UNWANTED_FEATURES.join()}`,
    ]),
  },
  // sirv takes a free port, and Playwright hands the named group on as DAYLARK_PORT.
  webServer: {
    command:
      "npx sirv dev/dist --host 127.0.0.1 --maxage 3600 --no-logs --no-clear",
    wait: { stdout: /127\.0\.0\.1:(?<daylark_port>\d+)/ },
  },
});
