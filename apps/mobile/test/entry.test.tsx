import { act, render, screen, userEvent } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

import { disk } from "./native/asyncStorage";
import { phone } from "./native/device";
import { centre, fire, tap } from "./native/notifications";

// Only Metro compiles the style sheet.
jest.mock("../src/theme/global.css", () => ({}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.useFakeTimers({ now: new Date(2027, 1, 12, 9) });
const user = userEvent.setup();

function settle() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function press(role, name) {
  await user.press(screen.getByRole(role, { name }));
  await settle();
}

function expectScore(text) {
  expect(screen.getByLabelText("Daily score")).toHaveAccessibilityValue({
    text,
  });
}

function loadEntry() {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("../index");
  return register.mock.calls.findLast(([name]) => name === "main")[1]();
}

test("a newcomer plans an activity and ticks it from its reminder", async () => {
  const complaints = [
    jest.spyOn(console, "error"),
    jest.spyOn(console, "warn"),
  ];
  const App = loadEntry();
  expect(phone.splash).toBe("held");
  render(<App />);
  await settle();
  expect(phone.splash).toBe("hidden");

  await user.paste(screen.getByLabelText("Daily goal"), "30");
  await press("button", "Get started");
  expectScore("0 of 30 points");

  await press("button", "Add activity");
  await user.paste(screen.getByLabelText("Title"), "Run 5 km");
  await press("button", "Save");
  expectScore("2 of 30 points");

  const reminders = [...centre.pending.values()].filter(
    ({ content }) => content.title === "Run 5 km",
  );
  expect(reminders).toHaveLength(1);
  const [{ identifier, trigger }] = reminders;
  jest.setSystemTime(trigger.timestamp);
  fire(identifier);
  tap(identifier, "Done");
  await settle();
  expect(screen.getByRole("checkbox", { name: "Run 5 km" })).toBeChecked();
  expectScore("12 of 30 points");
  expect(disk.values.get("activities")).toContain('"status":"done"');

  for (const name of ["Inspire", "Mood", "Progress", "Settings"]) {
    await press("tab", name);
    expect(screen.getByRole("tab", { name })).toBeSelected();
  }
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
