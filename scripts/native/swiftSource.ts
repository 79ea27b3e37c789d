import { readdirSync } from "node:fs";
import { join } from "node:path";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { readText } from "./files";

registerDynamicLanguage({ swift });

export type SwiftFile = { path: string; root: SgNode };

export function parseSwiftFiles(app: string): SwiftFile[] {
  return ["modules", "targets"]
    .flatMap((folder) =>
      readdirSync(join(app, folder), { recursive: true, encoding: "utf8" }).map(
        (name) => join(folder, name),
      ),
    )
    .filter((path) => path.endsWith(".swift"))
    .map((path) => ({
      path,
      root: parse("swift", readText(app, path)).root(),
    }));
}

/** The parser marks text that it skipped as ERROR, and stands an empty leaf in for a missing token. */
export function faultyLines(node: SgNode): number[] {
  const isFault =
    node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");
  return isFault
    ? [node.range().start.line + 1]
    : node.children().flatMap(faultyLines);
}

/** The declared type of each property in a struct's own body. */
export function fieldsOf(
  files: SwiftFile[],
  struct: string,
): Record<string, string> {
  const declaration = files
    .flatMap(({ root }) => root.children())
    .find(
      (node) =>
        node.field("declaration_kind")?.text() === "struct" &&
        node.field("name")?.text() === struct,
    );
  const members = declaration?.field("body")?.children() ?? [];
  return Object.fromEntries(
    members
      .filter((node) => node.kind() === "property_declaration")
      .map((node) => [
        node.field("name")?.text(),
        node
          .find({ rule: { kind: "type_annotation" } })
          ?.child(1)
          ?.text(),
      ]),
  );
}
