import type { SharedContainer } from "@daylark/platform";
import { Platform } from "react-native";

import { createAppGroupContainer } from "../../modules/shared-container";
import { createWidgetContainer } from "../widget/widgetContainer";

export function createContainer(): SharedContainer {
  return Platform.OS === "ios"
    ? createAppGroupContainer()
    : createWidgetContainer();
}
