import { renderPng } from "./render";

const COLUMNS = 5;
const CELL = 120;
const MARGIN = 16;
const BACKDROPS = ["#f5f5f4", "#1c1917"];

export function drawSheet(stickers: string[]): string {
  const width = COLUMNS * CELL + 2 * MARGIN;
  const height = Math.ceil(stickers.length / COLUMNS) * CELL + 2 * MARGIN;
  const grid = stickers.map((svg, i) => {
    // The die-cut edge turns jagged when it is drawn at the size of a cell.
    const png = renderPng(svg, { mode: "width", value: 2 * CELL });
    const x = MARGIN + (i % COLUMNS) * CELL;
    const y = MARGIN + Math.floor(i / COLUMNS) * CELL;
    return `<image x="${x}" y="${y}" width="${CELL}" height="${CELL}" href="data:image/png;base64,${png.toString("base64")}"/>`;
  });
  const panels = BACKDROPS.map(
    (fill, i) =>
      `<g transform="translate(${i * width})"><rect width="${width}" height="${height}" fill="${fill}"/>${grid.join("")}</g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${panels.length * width}" height="${height}">${panels.join("")}</svg>`;
}
