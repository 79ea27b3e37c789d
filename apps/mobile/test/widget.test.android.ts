import {
  lateRecords,
  quoteOn,
  recordsWith,
  snapshotOf,
  withDone,
} from "@daylark/domain/test/snapshotFixtures";
import { AppRegistry, PixelRatio } from "react-native";

import { createContainer } from "../src/adapters/container";
import { PALETTE } from "../src/theme/palette";
import { registerAndroidWidget } from "../src/widget/registerAndroidWidget";
import { disk } from "./native/asyncStorage";
import { homeScreen } from "./native/container";
import { phone } from "./native/device";

const WIDGET = { widgetName: "Today", widgetId: 7, width: 320, height: 160 };
const INVITATION = ["Daylark", "Open the app to plan your day."];
const records = lateRecords();

const registration = jest.spyOn(AppRegistry, "registerHeadlessTask");
registerAndroidWidget();
const systemTask = registration.mock.calls[0][1]();

const redraw = (size) =>
  systemTask({ ...WIDGET, ...size, widgetAction: "WIDGET_UPDATE" });
const setClock = (instant) =>
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(instant));
const setFontScale = (scale) =>
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(scale);
const publish = (next) =>
  createContainer().publishSnapshot(next && JSON.stringify(snapshotOf(next)));

const drawn = () => homeScreen.drawn.get(WIDGET.widgetId);
const allProps = (node = drawn().light) => [
  node.props,
  ...node.children.flatMap((child) => allProps(child)),
];
const texts = () => allProps().flatMap(({ text }) => text ?? []);
const barIn = (color) =>
  allProps().find(({ backgroundColor }) => backgroundColor === color);

beforeEach(() => {
  homeScreen.widgets = [WIDGET];
  phone.timeZone = "Europe/London";
  setClock("2027-01-20T22:00Z");
  setFontScale(1);
});

test("publishing draws the score, the next activity and the quote, light and dark", async () => {
  await publish(records);
  const { text, author } = quoteOn(records, "2027-01-20");
  expect(texts()).toEqual(["54/50", "22:30", "Read", text, author]);
  for (const scheme of ["light", "dark"]) {
    expect(drawn()[scheme].props).toMatchObject({
      clickAction: "OPEN_APP",
      backgroundColor: PALETTE[scheme].card,
      accessibilityLabel: `54 of 50 points. Next: Read at 22:30. ${text}`,
    });
  }
});

test("next morning it shows 0/50 and the new day, with the app unopened", async () => {
  await publish(records);
  const stored = new Map(disk.values);
  setClock("2027-01-21T07:00Z");
  await redraw();
  const { text, author } = quoteOn(records, "2027-01-21");
  expect(texts()).toEqual(["0/50", "08:00", "Swim", text, author]);
  expect(disk.values).toEqual(stored);
});

test("it follows the phone into another time zone", async () => {
  await publish(records);
  phone.timeZone = "Asia/Tokyo";
  await redraw();
  expect(texts()).toContain("Swim");
});

test("it invites before the first launch, after erasing and once the snapshot runs out", async () => {
  await redraw();
  expect(texts()).toEqual(INVITATION);

  await publish(records);
  expect([...disk.values.keys()]).toEqual(["widget:snapshot"]);
  await publish(null);
  expect(texts()).toEqual(INVITATION);
  expect(disk.values.size).toBe(0);

  await publish(records);
  setClock("2027-01-28T07:00Z");
  await redraw();
  expect(texts()).toEqual(INVITATION);
});

test("the bar fills in amber, and is full and green from the goal on", async () => {
  await publish(withDone(recordsWith({ title: "A" }), "A"));
  expect(texts().slice(0, 2)).toEqual(["12/50", "All done for today"]);
  expect(barIn(PALETTE.light.amber).weight).toBe(12);
  expect(allProps().map(({ weight }) => weight)).toContain(38);
  await publish(records);
  expect(barIn(PALETTE.light.done).weight).toBe(50);
});

test.each([
  [{ width: 150, height: 200 }, 1, 5],
  [{ width: 150, height: 200 }, 2, 3],
  [{ width: 110, height: 110 }, 1, 3],
])(
  "the quote gives way first: %j at text size %d has %d texts",
  async (size, scale, count) => {
    await publish(records);
    setFontScale(scale);
    await redraw(size);
    expect(texts().slice(0, 3)).toEqual(["54/50", "22:30", "Read"]);
    expect(texts()).toHaveLength(count);
  },
);

test("a failed write rejects, so that the app tries again", async () => {
  disk.fails = (step) => step === "write";
  await expect(publish(records)).rejects.toThrow();
});

test("the watch queue is empty", async () => {
  expect(await createContainer().queuedTicks()).toEqual([]);
});
