import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import { renderPng } from "./render";

const root = join(__dirname, "../..");
const assets = join(root, "apps/mobile/assets");

function renderInto(folder: string, source: string): Buffer {
  const png = renderPng(readFileSync(join(__dirname, source), "utf8"));
  writeFileSync(join(folder, `${basename(source, ".svg")}.png`), png);
  return png;
}

for (const file of readdirSync(join(__dirname, "brand"))) {
  renderInto(assets, `brand/${file}`);
}
