import { readFile } from "node:fs/promises";

import { type Page, test } from "@playwright/test";
import { PNG } from "pngjs";

/** Waits for the next shared image, keeps it with the test's results, and counts its colours. */
export async function nextSharedImage(page: Page) {
  const download = await page.waitForEvent("download");
  const name = download.suggestedFilename();
  const path = test.info().outputPath(name);
  await download.saveAs(path);
  const { width, height, data } = PNG.sync.read(await readFile(path));
  const counts = new Map<number, number>();
  for (let at = 0; at < data.length; at += 4) {
    const rgba = data.readUInt32BE(at);
    counts.set(rgba, (counts.get(rgba) ?? 0) + 1);
  }
  return {
    name,
    width,
    height,
    /** How many pixels have this opaque colour, given as #rrggbb. */
    pixelsOf: (colour: string) =>
      counts.get(Number.parseInt(`${colour.slice(1)}ff`, 16)) ?? 0,
  };
}
