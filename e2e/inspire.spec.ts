import type { Page } from "@playwright/test";

import { times } from "./support/records";
import { expect, test } from "./support/test";

test.use({ hasTouch: true });

/** Drags a finger across the quote, and slows it before lifting, so that nothing is flung. */
async function swipe(page: Page, towards: "earlier" | "later") {
  const devtools = await page.context().newCDPSession(page);
  const path = times(20, (step) => {
    const distance = step < 10 ? 30 * step : 290 + step;
    return towards === "earlier" ? 40 + distance : 350 - distance;
  });
  for (const [step, x] of path.entries()) {
    await devtools.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x, y: 260 }],
    });
  }
  await devtools.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

test("the buttons step through today and the six days before", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.show("Inspire");
  await expect(ui.button("Next day")).toBeDisabled();
  const seen = new Set<string>();
  for (const date of [17, 16, 15, 14, 13, 12, 11]) {
    await expect(ui.heading(new RegExp(` ${date} Mar$`))).toBeVisible();
    await expect(ui.dailyTexts.first()).toBeInViewport({ ratio: 1 });
    for (const text of await ui.dailyTexts.allInnerTexts()) seen.add(text);
    if (date > 11) await ui.button("Previous day").click();
  }
  expect(seen.size).toBe(14);
  await expect(ui.button("Previous day")).toBeDisabled();
  await ui.button("Next day").click();
  await expect(ui.heading("Fri 12 Mar")).toBeVisible();
});

test("a swipe changes the day, and the heart then keeps that day's quote", async ({
  page,
  phone,
  ui,
}) => {
  const quote = ui.dailyTexts.first();
  await phone.launchWith();
  await ui.show("Inspire");
  await expect(quote).toBeInViewport({ ratio: 1 });
  for (const [towards, heading] of [
    ["earlier", "Yesterday, Tue 16 Mar"],
    ["earlier", "Mon 15 Mar"],
    ["later", "Yesterday, Tue 16 Mar"],
  ] as const) {
    await swipe(page, towards);
    await expect(ui.heading(heading)).toBeVisible();
    await expect
      .poll(async () => (await ui.id("inspire.page").boundingBox())?.x)
      .toBe(0);
  }
  const text = await quote.innerText();
  await ui.button("Save to favourites").first().click();
  await ui.button("Favourites").click();
  await expect(ui.id("content.text")).toHaveText([text]);

  await ui.button("Back").click();
  await expect(quote).toBeInViewport({ ratio: 1 });
  await expect(ui.heading(/^(Today|Yesterday), /)).toBeVisible();
});

test("Today's card leads to its quote, and opening earns 2 once and a heart 1", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.expectScore(0);
  const card = await ui.id("today.quote").innerText();
  await ui.id("today.quote").click();
  expect(card).toContain(await ui.dailyTexts.first().innerText());
  await ui.button("Save to favourites").last().click();
  await ui.show("Today");
  await ui.expectScore(3);
  await ui.show("Inspire");
  await ui.button("Remove from favourites").click();
  await ui.show("Today");
  await ui.expectScore(2);
});

test("Inspire moves on to the new day at midnight", async ({ phone, ui }) => {
  await phone.launchWith();
  await ui.show("Inspire");
  const quote = await ui.dailyTexts.first().innerText();
  await phone.stayOpenUntil("2027-03-18T00:00Z");
  await expect(ui.heading("Today, Thu 18 Mar")).toBeVisible();
  await expect(ui.dailyTexts.first()).not.toHaveText(quote);
  await expect(ui.dailyTexts.first()).toBeInViewport({ ratio: 1 });
  await ui.button("Previous day").click();
  await expect(ui.dailyTexts.first()).toHaveText(quote);
});

test("a quote goes to the share sheet, and without one a message says so", async ({
  page,
  phone,
  ui,
}) => {
  const shared: string[] = [];
  await page.exposeFunction("shareSheet", ({ text }: { text: string }) =>
    shared.push(text),
  );
  await phone.launchWith();
  await ui.show("Inspire");
  const quote = await ui.dailyTexts.first().innerText();
  await page.evaluate("void (navigator.share = shareSheet)");
  await ui.button("Share quote").click();
  await expect.poll(() => shared).toEqual([expect.stringContaining(quote)]);

  await page.evaluate("navigator.share = undefined");
  await ui.button("Share tip").click();
  await ui.expectToast("Sharing is not available on this device.");
});
