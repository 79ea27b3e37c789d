import type { Page } from "@playwright/test";

/** A toast can come and go before a slow test looks, so the page notes each. Returns a reader of the latest. */
export async function recordToasts(page: Page) {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const text = document.querySelector("[role=status]")?.textContent;
      if (text) document.documentElement.dataset.lastToast = text;
    }).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  return () => page.evaluate(() => document.documentElement.dataset.lastToast);
}
