const light = {
  backdrop: "#f5f5f4",
  card: "#ffffff",
  ink: "#1c1917",
  muted: "#57534e",
  faint: "#78716c",
  line: "#e7e5e4",
  /** The edge of a control, at 3:1 against card and backdrop. */
  edge: "#8c857f",
  amber: "#f59e0b",
  accent: "#b45309",
  glow: "#fffbeb",
  primary: "#1c1917",
  inverse: "#fafaf9",
  done: "#15803d",
  danger: "#b91c1c",
};

export type Colors = typeof light;

const dark: Colors = {
  backdrop: "#1c1917",
  card: "#292524",
  ink: "#fafaf9",
  muted: "#d6d3d1",
  faint: "#a8a29e",
  line: "#44403c",
  edge: "#8c857f",
  amber: "#f59e0b",
  accent: "#fbbf24",
  glow: "#3b2c16",
  primary: "#f5f5f4",
  inverse: "#1c1917",
  done: "#22c55e",
  danger: "#f87171",
};

/** The one source of colour: for Tailwind classes, for SVG and icons, and for the widgets. */
export const PALETTE = { light, dark };

/** From dusk to sunshine. The faces and every mood chart share it, in both schemes. */
export const MOOD_COLORS = {
  1: "#9d8fd6",
  2: "#86b0e0",
  3: "#9fcfb4",
  4: "#f8d568",
  5: "#f7a62b",
};

/** Ink for what is drawn on amber or on a mood colour. */
export const ON_BRIGHT = light.ink;
