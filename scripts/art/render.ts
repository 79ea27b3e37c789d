import { Resvg, type ResvgRenderOptions } from "@resvg/resvg-js";
import { PNG } from "pngjs";

import { listSvgs, readSvg } from "./sources";

const RGB = 2;
const RGBA = 6;

const font = {
  loadSystemFonts: false,
  fontFiles: [
    require.resolve("@expo-google-fonts/inter/900Black/Inter_900Black.ttf"),
  ],
};

const parts = listSvgs("parts")
  .map((name) => readSvg(`parts/${name}`))
  .join("");

export function renderPng(
  svg: string,
  fitTo?: ResvgRenderOptions["fitTo"],
): Buffer {
  // resvg follows no link to another file, so each drawing gets the shared parts.
  const whole = svg.replace(/<\/svg>\s*$/, `<defs>${parts}</defs></svg>`);
  const image = PNG.sync.read(
    new Resvg(whole, { font, fitTo }).render().asPng(),
  );
  // The App Store refuses an icon with an alpha channel, even an unused one.
  const opaque = image.data.every((byte, i) => i % 4 !== 3 || byte === 255);
  return PNG.sync.write(image, { colorType: opaque ? RGB : RGBA });
}
