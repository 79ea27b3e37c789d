import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join, relative, resolve } from "node:path";

/** Not the defaults, so that an id written into any target fails the check. */
export const BUNDLE_ID = "org.example.planner";
export const TEAM_ID = "TEAM123456";

const ROOT = resolve(__dirname, "../..");
const APP = join(ROOT, "apps/mobile");
const LOCAL = ["ios", "android", ".expo", ".env"];

function runExpoTool(app: string, tool: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [join(ROOT, "node_modules/expo/bin", tool), ...args],
    {
      cwd: app,
      encoding: "utf8",
      stdio: "pipe",
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        DAYLARK_BUNDLE_ID: BUNDLE_ID,
        DAYLARK_APPLE_TEAM_ID: TEAM_ID,
      },
    },
  );
}

/** Generates both native projects in a temporary copy of the app, and returns that copy's folder. */
export function prebuildCopy(): string {
  const root = mkdtempSync(join(tmpdir(), "daylark-native-"));
  process.on("exit", () => rmSync(root, { recursive: true }));
  const app = join(root, "apps/mobile");
  cpSync(join(ROOT, "package.json"), join(root, "package.json"));
  symlinkSync(join(ROOT, "node_modules"), join(root, "node_modules"));
  cpSync(APP, app, {
    recursive: true,
    filter: (path) =>
      !LOCAL.includes(relative(APP, path)) &&
      basename(path) !== "Assets.xcassets",
  });
  runExpoTool(app, "cli", ["prebuild", "--no-install"]);
  return app;
}

/** What CocoaPods or Gradle would be told to link. */
export function autolinked<Result>(
  app: string,
  command: "resolve" | "react-native-config",
  platform: "apple" | "android",
): Result {
  return JSON.parse(
    runExpoTool(app, "autolinking", [
      command,
      "--platform",
      platform,
      "--json",
    ]),
  );
}
