import { expect, test, vi } from "vitest";

import { openApp } from "../test/openApp";

/** A at 09:00 and B at 10:00 on 20 January. */
async function morning() {
  const app = await openApp("2027-01-20T08:00", { dailyGoal: 14 });
  await app.save("A", { startTime: "09:00" });
  await app.save("B", { startTime: "10:00" });
  return { app, container: app.phone.container };
}

function tickOf(activityId, actionId = `tick-${activityId}`) {
  return { actionId, activityId, doneAt: "2027-01-20T09:30:00Z" };
}

async function expectDone(app, ids) {
  const { activities, scoreEvents } = await app.stored();
  expect({
    done: activities.filter((it) => it.status === "done").map((it) => it.id),
    awards: scoreEvents.filter(({ source }) => source === "activity_done"),
    queue: app.phone.container.state.getState().queue,
    notices: app.state().notices,
  }).toMatchObject({
    done: ids,
    awards: ids.map((refId) => ({ refId, date: "2027-01-20", points: 10 })),
    queue: [],
    notices: [],
  });
}

test("two taps on A, and a kill before the queue is cleared, complete A once and leave B", async () => {
  const { app, container } = await morning();
  container.queueDone(tickOf("A", "first"));
  container.queueDone(tickOf("A", "second"));
  await new Promise((killed) => {
    vi.spyOn(container, "acknowledge").mockImplementationOnce(
      () => new Promise(() => killed()),
    );
    app.returnAt("2027-01-20T09:35");
  });
  expect(container.state.getState().queue).toHaveLength(2);

  await app.relaunchAt();
  await expectDone(app, ["A"]);
  expect(app.activity("B").status).toBe("planned");
  expect(container.snapshot()).toMatchObject({
    points: 14,
    nextActivityTitle: "B",
  });
});

test("a tick counts while the app is open, and its repeat does not undo an untick", async () => {
  const { app, container } = await morning();
  container.queueDone(tickOf("A"));
  await app.act(() => container.announce());
  await expectDone(app, ["A"]);
  expect(app.state().celebration).toBe("2027-01-20");

  await app.tick("A", false);
  container.queueDone(tickOf("A"));
  await app.relaunchAt();
  await expectDone(app, []);
});

test.each(["2027-01-21", "2027-04-10"])(
  "a tick that arrives on %s still counts for its own day",
  async (day) => {
    const { app, container } = await morning();
    await app.returnAt(`${day}T07:00`);
    expect(app.activity("A").status).toBe("skipped");

    container.queueDone(tickOf("A"));
    await app.relaunchAt();
    await expectDone(app, ["A"]);
    expect(app.activity("A").completedAt).toBe("2027-01-20T09:30:00Z");
    expect((await app.stored()).achievements).toMatchObject([
      { type: "first_activity", date: "2027-01-20" },
      { type: "goal_reached", date: "2027-01-20" },
    ]);
  },
);

test("malformed ticks and one for a deleted activity are dropped without blocking the rest", async () => {
  const { app, container } = await morning();
  await app.save("C");
  await app.remove("C");
  container.state.setState({ queue: [{ key: "torn", json: '{"actionId":' }] });
  for (const tick of [
    null,
    "A",
    { activityId: "A" },
    { ...tickOf("A"), doneAt: "2027-02-31T09:30:00Z" },
    { ...tickOf("C", "far"), doneAt: "9999-12-31T23:59:59Z" },
    tickOf("C"),
    tickOf("B"),
  ])
    container.queueDone(tick);
  await app.returnAt("2027-01-20T11:00");
  await expectDone(app, ["B"]);
});

test("a tick is dropped when its activity has been moved to a later day", async () => {
  const { app, container } = await morning();
  await app.save("A", { date: "2027-01-25" });
  container.queueDone(tickOf("A"));
  await app.returnAt("2027-01-20T11:00");
  await expectDone(app, []);
});

test("the app works while the container is unreachable, and catches up at the next change", async () => {
  const { app, container } = await morning();
  container.state.setState({ reachable: false });
  container.queueDone(tickOf("B"));
  await app.relaunchAt("2027-01-20T11:00");
  await app.tick("A");
  expect([app.score(), container.snapshot().points]).toEqual([14, 4]);

  container.state.setState({ reachable: true });
  await app.logMood(4);
  await expectDone(app, ["A", "B"]);
  expect(container.snapshot()).toMatchObject({
    points: 27,
    nextActivityTitle: null,
  });
});
