import { readFileSync } from "node:fs";
import { join } from "node:path";

import plist from "@expo/plist";
import { DOMParser } from "@xmldom/xmldom";

export function readText(...path: string[]): string {
  return readFileSync(join(...path), "utf8");
}

export function readPlist(...path: string[]): Record<string, unknown> {
  // The parser's objects have no prototype, which a strict comparison would notice.
  return structuredClone(plist.parse(readText(...path)));
}

/** The attributes of each `tag` element in an XML file. */
export function readElements(
  path: string,
  tag: string,
): Record<string, string>[] {
  const document = new DOMParser().parseFromString(readText(path), "text/xml");
  return Array.from(document.getElementsByTagName(tag), ({ attributes }) =>
    Object.fromEntries(
      Array.from(attributes, ({ localName, value }) => [localName, value]),
    ),
  );
}
