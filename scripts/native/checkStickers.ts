import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { PNG } from "pngjs";

import { readText } from "./files";
import { readXcodeTargets } from "./xcodeTargets";

function pixelsOf(path: string): number[] {
  const { width, height } = PNG.sync.read(readFileSync(path));
  return [width, height];
}

export function checkStickers(app: string): void {
  const catalogue = join(app, "ios/Daylark Stickers/Stickers.xcassets");

  test("Stickers: their catalogue belongs to the sticker pack alone", () => {
    const owners = readXcodeTargets(app).filter(({ resources }) =>
      resources.includes("Stickers.xcassets"),
    );
    assert.deepEqual(
      owners.map(({ name }) => name),
      ["Daylark Stickers"],
    );
  });

  test("Stickers: 20 of 618 px and under 500 KB, each with its own label", () => {
    const pack = join(catalogue, "Sticker Pack.stickerpack");
    const { stickers } = JSON.parse(readText(pack, "Contents.json"));
    const labels = new Set<string>();
    for (const { filename } of stickers) {
      const { properties } = JSON.parse(
        readText(pack, filename, "Contents.json"),
      );
      const image = join(pack, filename, properties.filename);
      assert.deepEqual(
        pixelsOf(image),
        [618, 618],
        `${filename} has another size.`,
      );
      assert.ok(statSync(image).size < 500_000, `${filename} is too heavy.`);
      assert.ok(properties["accessibility-label"], `${filename} has no label.`);
      labels.add(properties["accessibility-label"]);
    }
    assert.deepEqual([stickers.length, labels.size], [20, 20]);
  });

  test("Stickers: the icon set has all 13 sizes", () => {
    const icons = join(catalogue, "iMessage App Icon.stickersiconset");
    const { images } = JSON.parse(readText(icons, "Contents.json"));
    assert.equal(images.length, 13);
    for (const { filename, size, scale } of images) {
      assert.deepEqual(
        pixelsOf(join(icons, filename)),
        size
          .split("x")
          .map((side: string) => Number(side) * Number.parseInt(scale, 10)),
      );
    }
  });
}
