import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const MAX_BYTES = 6_000_000;
const BUNDLES = path.join(__dirname, "../apps/mobile/dist/_expo/static/js");

for (const platform of ["ios", "android"]) {
  const folder = path.join(BUNDLES, platform);
  const name = readdirSync(folder).find((file) => file.endsWith(".hbc"));
  const bundle = path.join(folder, name ?? "index.hbc");
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, "utf8"),
  );
  const own = sources.filter((source) => !source.includes("node_modules"));

  test(`the ${platform} bundle holds the real adapters and nothing from dev/ or test/`, () => {
    assert.ok(own.some((source) => source.endsWith("/adapters/storage.ts")));
    assert.deepEqual(
      own.filter((source) =>
        /(^|\/)(dev|test|e2e|bench)\/|\.test\./.test(source),
      ),
      [],
    );
  });

  test(`the ${platform} bundle holds the compiled styles`, () => {
    assert.ok(readFileSync(bundle).includes("--backdrop"));
  });

  const { size } = statSync(bundle);
  test(`the ${platform} Hermes bundle, ${(size / 1e6).toFixed(2)} MB, is at most 6 MB`, () => {
    assert.ok(size <= MAX_BYTES);
  });
}
