import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";

import {
  snapshotActivitySchema,
  snapshotDaySchema,
  watchTickSchema,
  widgetSnapshotSchema,
} from "../../packages/domain/snapshot/snapshotSchema";
import { readText } from "./files";
import { faultyLines, fieldsOf, parseSwiftFiles } from "./swiftSource";

type Shape = {
  type?: string | string[];
  anyOf?: Shape[];
  items?: Shape;
  properties?: Record<string, Shape>;
};

const STRUCTS = Object.entries({
  SnapshotActivity: snapshotActivitySchema,
  SnapshotDay: snapshotDaySchema,
  WidgetSnapshot: widgetSnapshotSchema,
  WatchTick: watchTickSchema,
}).map(([name, schema]) => ({ name, ...(schema.toJSONSchema() as Shape) }));

const SCALARS: Record<string, string> = {
  string: "String",
  integer: "Int",
  null: "?",
};

function swiftType({
  type = [],
  anyOf,
  items,
  properties,
}: Shape): string | undefined {
  if (anyOf) return anyOf.map(swiftType).join("");
  if (items) return `[${swiftType(items)}]`;
  if (properties)
    return STRUCTS.find((struct) =>
      isDeepStrictEqual(struct.properties, properties),
    )?.name;
  return [type]
    .flat()
    .map((name) => SCALARS[name])
    .join("");
}

function namesIn(text: string, pattern: RegExp): unknown[] {
  const names = Array.from(text.matchAll(pattern), ([, name]) => name);
  assert.ok(names.length > 0, `Nothing matches ${pattern}.`);
  return [...new Set(names)].sort();
}

export function checkSwift(app: string): void {
  const files = parseSwiftFiles(app);
  const allSwift = files.map(({ root }) => root.text()).join("\n");

  test(`Swift: all ${files.length} files parse`, () => {
    assert.deepEqual(
      files.flatMap(({ path, root }) =>
        faultyLines(root).map((line) => `${path}:${line}`),
      ),
      [],
    );
  });

  for (const { name, properties = {} } of STRUCTS) {
    test(`Swift: ${name} agrees with the TypeScript schema`, () => {
      const fields = fieldsOf(files, name);
      // A reader may leave fields out. A tick is written in Swift, so it needs them all.
      const expected = Object.entries(properties)
        .filter(([field]) => name === "WatchTick" || field in fields)
        .map(([field, shape]) => [field, swiftType(shape)]);
      assert.notDeepEqual(fields, {});
      assert.deepEqual(fields, Object.fromEntries(expected));
    });
  }

  test("Swift: the module has the name, functions and event that TypeScript uses", () => {
    const folder = join(app, "modules/shared-container");
    const swift = readText(folder, "ios/SharedContainerModule.swift");
    const script = readText(folder, "index.ts");
    for (const [declared, used] of [
      [/\bName\("(\w+)"/g, /requireNativeModule<\w+>\("(\w+)"/g],
      [/AsyncFunction\("(\w+)"/g, /native\.(?!addListener)(\w+)\(/g],
      [/(?:Events|sendEvent|Observing)\("(\w+)"/g, /addListener\("(\w+)"/g],
    ] as const) {
      assert.deepEqual(namesIn(swift, declared), namesIn(script, used));
    }
  });

  test("Swift: every Info.plist key and colour that it names exists", () => {
    assert.deepEqual(namesIn(allSwift, /forInfoDictionaryKey: "(\w+)"/g), [
      "DaylarkAppGroup",
    ]);
    const missing = ["widget", "watch", "watch-widget"]
      .flatMap((target) =>
        namesIn(allSwift, /Color\("(\w+)"\)/g).map(
          (color) => `targets/${target}/Assets.xcassets/${color}.colorset`,
        ),
      )
      .filter((path) => !existsSync(join(app, path)));
    assert.deepEqual(missing, []);
  });
}
