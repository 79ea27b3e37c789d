import { expect, type Locator, type Page } from "@playwright/test";

const MOST_TABS = 80;

/** Runs in the page. */
function placeOfFocus(): string {
  const focused = document.activeElement;
  if (!focused || focused === document.body) return "nowhere";
  const dialog = document.querySelector("[aria-modal=true]");
  const { left, right, top, bottom, width } = focused.getBoundingClientRect();
  const isInSight =
    focused.checkVisibility({ visibilityProperty: true }) &&
    !focused.closest("[aria-hidden=true]") &&
    (!dialog || dialog.contains(focused)) &&
    width > 0 &&
    right > 0 &&
    left < innerWidth &&
    bottom > 0 &&
    top < innerHeight;
  return isInSight
    ? "in sight"
    : `hidden, on ${focused.outerHTML.slice(0, 200)}`;
}

export type Keys = ReturnType<typeof createKeys>;

/** Uses the app with no pointer, and checks every stop of the Tab key on the way. */
export function createKeys(page: Page) {
  async function tabTo(target: Locator) {
    const element = await target.elementHandle();
    for (let presses = 0; presses < MOST_TABS; presses++) {
      if (await element?.evaluate((node) => node === document.activeElement))
        return;
      await page.keyboard.press("Tab");
      // Between the last control and the first, the focus is with the browser.
      expect(await page.evaluate(placeOfFocus)).toMatch(/^(in sight|nowhere)$/);
    }
    throw new Error(`The Tab key never reached ${target}.`);
  }

  async function press(target: Locator, key = "Enter") {
    await tabTo(target);
    await page.keyboard.press(key);
  }

  async function expectFocusWith(sign: Locator, after: string) {
    await expect(sign).toBeVisible();
    await expect.soft
      .poll(() => page.evaluate(placeOfFocus), {
        message: `The focus after ${after}`,
      })
      .toBe("in sight");
  }

  return {
    tabTo,
    press,
    async type(field: Locator, text: string) {
      await press(field, "ControlOrMeta+A");
      await page.keyboard.type(text);
    },
    /** Presses a control that opens or closes a screen or dialog. Once `sign` shows, the focus must be in sight. */
    async go(control: Locator, sign: Locator) {
      await press(control);
      await expectFocusWith(sign, String(control));
    },
    async escapeTo(opener: Locator) {
      await page.keyboard.press("Escape");
      await expect(page.getByRole("dialog")).toBeHidden();
      await expect.soft(opener).toBeFocused();
    },
  };
}
