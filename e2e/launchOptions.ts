import type { LaunchOptions } from "@playwright/test";
import which from "which";

const USUAL_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** The browser that the setting CHROMIUM_PATH names, or else the Chromium on PATH. */
function findChromiumPath(): string {
  const setting = process.env.CHROMIUM_PATH;
  for (const name of setting ? [setting] : USUAL_NAMES) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    setting
      ? `CHROMIUM_PATH is "${setting}", but there is no program there.`
      : "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the full path of Chromium or Chrome.",
  );
}

/** Returns options that launch Chromium with `extraArgs` and resolve no host except 127.0.0.1. */
export function getLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      ...extraArgs,
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}
