import { freshState, installTurboModule } from "./install";

/** Android's date or time dialog, while one is open. */
export const dialog = freshState(() => ({ options: null, close: null }));

for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  installTurboModule(`RNC${name}Picker`, {
    open: (options) =>
      new Promise((close) => Object.assign(dialog, { options, close })),
  });
}
