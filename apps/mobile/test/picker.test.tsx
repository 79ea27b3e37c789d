import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { SystemPicker } from "../src/adapters/SystemPicker";
import { isIos } from "./native/install";
import { dialog } from "./native/pickerDialog";

/** Renders the picker and opens it. `shown` is what the native side was given. */
function open(props) {
  const onChange = jest.fn();
  render(
    <SystemPicker
      label="When"
      display="In words"
      onChange={onChange}
      {...props}
    />,
  );
  const control = screen.getByLabelText("When");
  if (!isIos) fireEvent.press(control);
  const shown = isIos
    ? { ...control.props, value: control.props.date }
    : dialog.options;
  const pick = (date) =>
    act(async () => {
      const timestamp = date.getTime();
      if (isIos) control.props.onChange({ nativeEvent: { timestamp } });
      else dialog.close({ action: `${props.mode}SetAction`, timestamp });
    });
  return { control, shown, pick, onChange };
}

test.each([0, 23])(
  "a date picked at hour %i is the local day",
  async (hour) => {
    const { shown, pick, onChange } = open({
      mode: "date",
      value: "2027-02-12",
    });
    expect(shown.value).toBe(+new Date(2027, 1, 12, 12));
    await pick(new Date(2027, 2, 1, hour, 30));
    expect(onChange.mock.calls).toEqual([["2027-03-01"]]);
  },
);

test.each(["00:00", "02:30", "23:59"])(
  "%s goes there and back in any zone",
  async (value) => {
    const { shown, pick, onChange } = open({ mode: "time", value });
    const face = new Date(shown.value).toLocaleTimeString("en-GB", {
      timeZone: shown.timeZoneName,
      timeStyle: "short",
    });
    await pick(new Date(shown.value));
    expect(face).toBe(value);
    expect(onChange.mock.calls).toEqual([[value]]);
  },
);

test.each([
  ["2027-02-12", 10, 14],
  ["2027-02-08", 8, 14],
  ["2027-02-16", 10, 16],
])("the limits cover whole days and hold %s", (value, first, last) => {
  const { shown } = open({
    mode: "date",
    value,
    min: "2027-02-10",
    max: "2027-02-14",
  });
  expect(shown.minimumDate).toBe(+new Date(2027, 1, first));
  expect(shown.maximumDate).toBe(+new Date(2027, 1, last, 23, 59));
});

test("a disabled picker does not open", () => {
  const { shown } = open({ mode: "date", value: "2027-02-12", disabled: true });
  expect(shown).toEqual(
    isIos ? expect.objectContaining({ enabled: false }) : null,
  );
});

if (!isIos) {
  test("the button says its value, and Cancel changes nothing", async () => {
    const { control, onChange } = open({ mode: "time", value: "18:00" });
    await act(async () => dialog.close({ action: "dismissedAction" }));
    expect(control).toHaveTextContent("In words");
    expect(control).toHaveAccessibilityValue({ text: "In words" });
    expect(onChange).not.toHaveBeenCalled();
  });
}
