import { writeFileSync } from "node:fs";
import { join } from "node:path";

import stickers from "../../apps/mobile/assets/stickers/stickers.json";
import { renderPng } from "./render";
import { drawSheet } from "./sheet";
import { listSvgs, readSvg } from "./sources";

function writePng(name: string, svg: string): void {
  writeFileSync(join(__dirname, "../..", `${name}.png`), renderPng(svg));
}

for (const name of listSvgs("brand")) {
  writePng(`apps/mobile/assets/${name}`, readSvg(`brand/${name}`));
}

const pack = stickers.map(({ name }) => `stickers/${name}`);
for (const name of pack) {
  writePng(`apps/mobile/assets/${name}`, readSvg(name));
}
writePng("docs/images/stickers", drawSheet(pack.map(readSvg)));
