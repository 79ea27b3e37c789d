import { registerWidgetTaskHandler } from "react-native-android-widget";

import { drawWidget } from "./drawWidget";
import { storedSnapshot } from "./widgetContainer";

/** Android runs this task to redraw the widget, also while the app is closed. iOS never does. */
export function registerAndroidWidget(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(drawWidget(await storedSnapshot(), widgetInfo));
  });
}
