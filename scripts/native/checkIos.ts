import assert from "node:assert/strict";
import { parse } from "node:path";
import { test } from "node:test";

import { version } from "../../apps/mobile/package.json";
import { readText } from "./files";
import { autolinked, BUNDLE_ID, TEAM_ID } from "./prebuild";
import { readXcodeTargets, type XcodeTarget } from "./xcodeTargets";

const PLUG_INS = 13;
const WATCH_FOLDER = 16;

const TARGETS = {
  Daylark: {
    type: "application",
    suffix: "",
    folders: ["_shared"],
    embeds: {
      "Daylark Stickers.appex": PLUG_INS,
      "DaylarkWatch.app": WATCH_FOLDER,
      "DaylarkWidget.appex": PLUG_INS,
    },
  },
  "Daylark Stickers": {
    type: "app-extension.messages-sticker-pack",
    suffix: ".stickers",
    folders: [],
    embeds: {},
  },
  DaylarkComplication: {
    type: "app-extension",
    suffix: ".watch.complication",
    folders: ["watch-widget", "_shared"],
    embeds: {},
  },
  DaylarkWatch: {
    type: "application",
    suffix: ".watch",
    folders: ["watch", "_shared"],
    embeds: { "DaylarkComplication.appex": PLUG_INS },
  },
  DaylarkWidget: {
    type: "app-extension",
    suffix: ".widget",
    folders: ["widget", "_shared"],
    embeds: {},
  },
};

type AppleLinks = {
  modules: {
    packageName: string;
    modules: { class: string }[];
    appDelegateSubscribers: string[];
  }[];
};

export function checkIos(app: string): void {
  const targets = readXcodeTargets(app);
  const target = (name: string): XcodeTarget =>
    targets.find((other) => other.name === name) ??
    assert.fail(`There is no target ${name}.`);

  test("iOS: has exactly the five targets", () => {
    assert.deepEqual(
      targets.map(({ name }) => name).sort(),
      Object.keys(TARGETS),
    );
  });

  for (const [name, { type, suffix, folders, embeds }] of Object.entries(
    TARGETS,
  )) {
    test(`${name}: product type, bundle id, team, version and sources`, () => {
      const { productType, settings, sourceFolders } = target(name);
      assert.equal(productType, `com.apple.product-type.${type}`);
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, BUNDLE_ID + suffix);
      assert.equal(settings.DEVELOPMENT_TEAM, TEAM_ID);
      assert.equal(settings.MARKETING_VERSION, version);
      assert.deepEqual(sourceFolders, folders);
    });

    test(`${name}: builds and embeds the right products`, () => {
      assert.deepEqual(target(name).embeds, embeds);
      assert.deepEqual(
        target(name).dependencies,
        Object.keys(embeds).map((file) => parse(file).name),
      );
    });

    if (folders.length === 0) continue;
    test(`${name}: knows the App Group, and has no push or other entitlement`, () => {
      const { entitlements, info, settings } = target(name);
      const group = `group.${BUNDLE_ID}`;
      assert.deepEqual(entitlements, {
        "com.apple.security.application-groups": [group],
      });
      assert.equal(info.DaylarkAppGroup, "$(DAYLARK_APP_GROUP)");
      assert.equal(settings.DAYLARK_APP_GROUP, group);
    });
  }

  test("iOS: each widget extension runs wherever its host does", () => {
    for (const [extension, host, minimum] of [
      ["DaylarkWidget", "Daylark", "IPHONEOS_DEPLOYMENT_TARGET"],
      ["DaylarkComplication", "DaylarkWatch", "WATCHOS_DEPLOYMENT_TARGET"],
    ] as const) {
      const { info, settings } = target(extension);
      assert.deepEqual(info.NSExtension, {
        NSExtensionPointIdentifier: "com.apple.widgetkit-extension",
      });
      assert.equal(settings.SDKROOT, target(host).settings.SDKROOT);
      assert.equal(settings[minimum], target(host).settings[minimum]);
    }
  });

  test("iOS: the watch app names its companion and has an icon", () => {
    const { settings } = target("DaylarkWatch");
    assert.equal(settings.SDKROOT, "watchos");
    assert.equal(
      settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier,
      BUNDLE_ID,
    );
    assert.match(
      readText(
        app,
        "targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json",
      ),
      /1024x1024/,
    );
  });

  test("iOS: the data is backed up, and only the calendar is asked for", () => {
    const { info } = target("Daylark");
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
    assert.equal(info.UIBackgroundModes, undefined);
    assert.deepEqual(
      Object.keys(info)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
      ["NSCalendarsFullAccessUsageDescription", "NSCalendarsUsageDescription"],
    );
  });

  test("iOS: the container module is linked and starts at launch", () => {
    const link = autolinked<AppleLinks>(app, "resolve", "apple").modules.find(
      ({ packageName }) => packageName === "shared-container",
    );
    assert.deepEqual(
      link?.modules.map((module) => module.class),
      ["SharedContainerModule"],
    );
    assert.deepEqual(link?.appDelegateSubscribers, ["WatchLinkSubscriber"]);
  });
}
