import which from "which";

const USUAL_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** The browser that the setting CHROMIUM_PATH names, or else the Chromium on PATH. */
export function chromiumPath(): string {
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
