import type { SharedContainer } from "@daylark/platform";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { requestWidgetUpdate } from "react-native-android-widget";

import { drawWidget } from "./drawWidget";
import { WIDGET_NAME } from "./widgetName";

const SNAPSHOT_KEY = "widget:snapshot";

export function storedSnapshot(): Promise<string | null> {
  return AsyncStorage.getItem(SNAPSHOT_KEY);
}

/** Android has a widget but no watch app, so its queue is always empty. */
export function createWidgetContainer(): SharedContainer {
  return {
    async publishSnapshot(json) {
      if (json === null) await AsyncStorage.removeItem(SNAPSHOT_KEY);
      else await AsyncStorage.setItem(SNAPSHOT_KEY, json);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (size) => drawWidget(json, size),
      });
    },
    queuedTicks: async () => [],
    acknowledge: async () => {},
    onTick: () => () => {},
  };
}
