import { axeFindings } from "./support/axeFindings";
import { expect, test } from "./support/test";
import { TOURS } from "./support/tours";

const viewport = { width: 390, height: 844 };

function heightBeyondScreen(): number {
  const elements = [...document.querySelectorAll("div")];
  return Math.max(
    ...elements.map((each) => each.scrollHeight - each.clientHeight),
  );
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in ${colorScheme} mode axe finds nothing`, () => {
    test.use({ colorScheme, viewport });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ page, phone, ui }) => {
        async function inspect(stop: string) {
          await ui.expectLoaded();
          // axe passes over the contrast of text that is scrolled out of view.
          const height =
            viewport.height + (await page.evaluate(heightBeyondScreen));
          await page.setViewportSize({ ...viewport, height });
          expect.soft(await axeFindings(page), stop).toEqual([]);
          await page.setViewportSize(viewport);
        }
        await tour({ page, phone, ui, inspect });
      });
    }
  });
}
