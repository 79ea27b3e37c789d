import { axeFindings } from "./support/axeFindings";
import { layoutFaults } from "./support/layoutFaults";
import { expect, test } from "./support/test";
import { TOURS } from "./support/tours";

test.use({ viewport: { width: 320, height: 568 } });

for (const textSize of [100, 200]) {
  test.describe(`at 320 wide and ${textSize}% text, all fits, works and is large enough to touch`, () => {
    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ page, phone, ui }) => {
        await page.addInitScript((css) => {
          const sheet = new CSSStyleSheet();
          sheet.replaceSync(css);
          document.adoptedStyleSheets.push(sheet);
        }, `html{font-size:${textSize}%}`);

        async function inspect(stop: string) {
          await ui.expectLoaded();
          expect.soft(await page.evaluate(layoutFaults), stop).toEqual([]);
          // The one rule of axe that needs a screen too small for its content.
          if (textSize === 200)
            expect
              .soft(
                await axeFindings(page, ["scrollable-region-focusable"]),
                stop,
              )
              .toEqual([]);
        }
        await tour({ page, phone, ui, inspect });
        await expect(page.locator("html")).toHaveCSS(
          "font-size",
          `${(16 * textSize) / 100}px`,
        );
      });
    }
  });
}
