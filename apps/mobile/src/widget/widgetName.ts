/** Also the receiver's class name: changing it removes the widget from every home screen. */
export const WIDGET_NAME = "Today";
