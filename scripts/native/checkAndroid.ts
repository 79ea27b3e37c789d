import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { WIDGET_NAME } from "../../apps/mobile/src/widget/widgetName";
import { readElements, readText } from "./files";
import { autolinked, BUNDLE_ID } from "./prebuild";

const PERMISSIONS = [
  "POST_NOTIFICATIONS",
  "READ_CALENDAR",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WRITE_CALENDAR",
];

type ExpoLinks = {
  modules: { projects: { sourceDir: string; packages: string[] }[] }[];
};
type ReactNativeLinks = {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } } }
  >;
};

/** Merges as Gradle does: a later manifest overrides an earlier one. */
function permissionsIn(manifests: string[]): string[] {
  const kept = new Map(
    manifests
      .flatMap((path) => readElements(path, "uses-permission"))
      .map(({ name = "", node }) => [
        name.replace("android.permission.", ""),
        node !== "remove",
      ]),
  );
  return [...kept.keys()].filter((name) => kept.get(name)).sort();
}

export function checkAndroid(app: string): void {
  const source = join(app, "android/app/src");
  const manifestOf = (variant: string): string =>
    join(source, variant, "AndroidManifest.xml");
  const main = manifestOf("main");
  const expoProjects = autolinked<ExpoLinks>(
    app,
    "resolve",
    "android",
  ).modules.flatMap(({ projects }) => projects);
  const { dependencies } = autolinked<ReactNativeLinks>(
    app,
    "react-native-config",
    "android",
  );
  const libraries = [
    ...expoProjects,
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);

  test("Android: a release has only the permissions that it uses", () => {
    assert.deepEqual(
      permissionsIn([...libraries, main, manifestOf("release")]),
      PERMISSIONS,
    );
  });

  test("Android: a debug build can reach Metro", () => {
    assert.ok(permissionsIn([main, manifestOf("debug")]).includes("INTERNET"));
  });

  test("Android: the database can grow, and is backed up", () => {
    assert.match(
      readText(app, "android/gradle.properties"),
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
    assert.equal(readElements(main, "application")[0]?.allowBackup, "true");
  });

  test("Android: the widget has its receiver and redraws every half hour", () => {
    assert.deepEqual(
      readElements(main, "receiver").map(({ name }) => name),
      [`.widget.${WIDGET_NAME}`],
    );
    assert.ok(
      readElements(main, "action").some(
        ({ name }) => name === "android.appwidget.action.APPWIDGET_UPDATE",
      ),
    );
    assert.match(
      readText(
        source,
        "main/java",
        ...BUNDLE_ID.split("."),
        `widget/${WIDGET_NAME}.java`,
      ),
      /extends RNWidgetProvider/,
    );
    const info = readElements(main, "meta-data").find(
      ({ name }) => name === "android.appwidget.provider",
    );
    const [widget] = readElements(
      join(source, `main/res/${info?.resource?.slice(1)}.xml`),
      "appwidget-provider",
    );
    assert.equal(widget?.updatePeriodMillis, "1800000");
  });

  test("Android: only launchers can read the widget's picture", () => {
    const own = readElements(main, "provider");
    const open = libraries
      .flatMap((path) => readElements(path, "provider"))
      .filter(({ exported }) => exported === "true");
    assert.deepEqual(
      own,
      open.map(({ name, authorities }) => ({
        name: `com.reactnativeandroidwidget${name}`,
        authorities: authorities?.replace(/\$\{applicationId\}/, BUNDLE_ID),
        exported: "false",
        grantUriPermissions: "true",
        replace: "android:exported",
      })),
    );
    assert.ok(
      expoProjects.some(({ packages }) =>
        packages.includes("app.daylark.widgetaccess.WidgetAccessPackage"),
      ),
    );
  });
}
