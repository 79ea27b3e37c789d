import { daysIn } from "@daylark/domain/day/day";
import { expect, test, vi } from "vitest";

import { openApp } from "../test/openApp";

const AT_SIX = { startTime: "18:00", reminderOffsetMin: 15 };

test("ticking cancels the reminder, and unticking restores it until its time has passed", async () => {
  const app = await openApp("2027-02-03T09:00");
  await app.save("Run", AT_SIX);
  const counts = [];
  for (const [i, time] of ["17:00", "17:10", "17:20", "17:50"].entries()) {
    await app.returnAt(`2027-02-03T${time}`);
    await app.tick("Run", i % 2 === 0);
    counts.push(app.pending("reminder").length);
  }
  expect(counts).toEqual([0, 1, 0, 0]);
});

test.each([
  [{ title: "Swim" }, ["Swim 02-03T17:45"]],
  [{ reminderOffsetMin: 0 }, ["Run 02-03T18:00"]],
  [{ date: "2027-02-05", startTime: "00:05" }, ["Run 02-04T23:50"]],
  [{ startTime: "09:10" }, []],
  [{ reminderOffsetMin: null }, []],
])(
  "the edit %j leaves %j, and deleting leaves none",
  async (edit, reminders) => {
    const app = await openApp("2027-02-03T09:00");
    await app.save("Run", AT_SIX);
    await app.save("Run", edit);
    expect(
      app
        .pending("reminder")
        .map(({ title, fireAt }) => `${title} ${fireAt.slice(5, 16)}`),
    ).toEqual(reminders);
    await app.remove("Run");
    expect(app.pending("reminder")).toEqual([]);
  },
);

test("100 reminders planned latest first all fire, as does every good morning", async () => {
  const app = await openApp("2027-01-31T21:00");
  const { scheduler } = app.phone;
  let mostPending = 0;
  scheduler.state.subscribe(({ pending }) => {
    mostPending = Math.max(mostPending, pending.length);
  });
  const days = daysIn({ from: "2027-02-01", to: "2027-02-20" });
  const hours = ["09", "11", "14", "17", "20"];
  for (const date of [...days].reverse())
    for (const hour of [...hours].reverse())
      await app.save(date + hour, {
        date,
        startTime: `${hour}:45`,
        reminderOffsetMin: 15,
      });

  const fired = new Set();
  for (const day of days) {
    await app.relaunchAt(`${day}T21:00`);
    for (const { fireAt } of scheduler.state.getState().tray)
      fired.add(fireAt.slice(0, 16));
  }
  expect([...fired].sort()).toEqual(
    days.flatMap((day) => ["07", ...hours].map((hour) => `${day}T${hour}:30`)),
  );
  expect(mostPending).toBe(60);
});

test("without permission the app works and says so, and catches up once it is given", async () => {
  const app = await openApp("2027-02-03T09:00");
  app.phone.scheduler.state.setState({ permission: "denied", pending: [] });
  await app.save("Run", AT_SIX);
  expect([app.state().reminders, app.score()]).toEqual(["denied", 2]);

  app.phone.scheduler.state.setState({ permission: "granted" });
  await app.returnAt();
  expect(app.state().reminders).toBe("on");
  expect(app.phone.scheduler.scheduled()).toHaveLength(8);
});

test.each(["schedule", "cancel", "pendingIds", "permission"])(
  "a scheduler whose %s fails blocks no save, and is brought into line later",
  async (call) => {
    const app = await openApp("2027-02-03T09:00");
    await app.save("Run", AT_SIX);
    const broken = vi
      .spyOn(app.phone.scheduler, call)
      .mockRejectedValue(new Error("Busy"));
    await app.save("Run", { date: "2027-02-04" });
    expect((await app.stored()).activities).toMatchObject([
      { date: "2027-02-04" },
    ]);
    expect(app.state().reminders).toBe("failing");

    broken.mockRestore();
    await app.returnAt();
    expect(app.state().reminders).toBe("on");
    expect(app.pending("reminder")).toMatchObject([
      { fireAt: "2027-02-04T17:45:00.000Z" },
    ]);
  },
);
