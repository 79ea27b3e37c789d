import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

export function listSvgs(folder: string): string[] {
  return readdirSync(join(__dirname, folder))
    .filter((file) => file.endsWith(".svg"))
    .map((file) => basename(file, ".svg"));
}

export function readSvg(name: string): string {
  return readFileSync(join(__dirname, `${name}.svg`), "utf8");
}
