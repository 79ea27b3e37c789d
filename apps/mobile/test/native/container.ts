import {
  freshState,
  installExpoModule,
  installTurboModule,
  isIos,
} from "./install";

export const appGroup = freshState(() => ({
  reachable: true,
  snapshot: undefined,
  ticks: [],
}));
export const homeScreen = freshState(() => ({ widgets: [], drawn: new Map() }));

function files() {
  if (!appGroup.reachable) throw new Error("The App Group is unreachable.");
  return appGroup;
}

const container =
  isIos &&
  installExpoModule("SharedContainer", {
    async publishSnapshot(json) {
      if (typeof json !== "string") throw new TypeError("Expected a String.");
      files().snapshot = json;
    },
    queuedTicks: async () => [...files().ticks],
    async acknowledge(keys) {
      appGroup.ticks = files().ticks.filter(({ key }) => !keys.includes(key));
    },
  });

export function receiveFromWatch(key, json) {
  appGroup.ticks.push({ key, json });
  container.emit("onTick", {});
}

installTurboModule("AndroidWidget", {
  getWidgetInfo: async (name) =>
    homeScreen.widgets.filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (trees, _name, id) => homeScreen.drawn.set(id, trees),
});
