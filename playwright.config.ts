import { defineConfig } from "@playwright/test";

import { chromiumPath } from "./e2e/chromiumPath";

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
    launchOptions: {
      executablePath: chromiumPath(),
      args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
    },
  },
  // sirv takes a free port, and Playwright hands the named group on as DAYLARK_PORT.
  webServer: {
    command: "npx sirv dev/dist --host 127.0.0.1 --etag --no-logs --no-clear",
    wait: { stdout: /127\.0\.0\.1:(?<daylark_port>\d+)/ },
  },
});
