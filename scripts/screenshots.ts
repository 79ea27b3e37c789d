import { chromium, type Page } from "@playwright/test";

import { getLaunchOptions } from "../e2e/launchOptions";
import { serveDirectory } from "./serveDirectory";

const OUTPUT_DIRECTORY = "docs/images";

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name, exact: true }).click();
}

async function saveScreenshot(
  page: Page,
  fileName: string,
  colorScheme: "light" | "dark",
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // Charts render after their onLayout event, and the ring animates.
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
}

async function captureScreens(page: Page): Promise<void> {
  await page.getByRole("progressbar", { name: "Daily score" }).waitFor();
  await saveScreenshot(page, "today.png", "light");

  await openTab(page, "Progress");
  await openTab(page, "Monthly");
  await saveScreenshot(page, "monthly.png", "dark");

  await openTab(page, "Mood");
  await page.getByRole("radio", { name: "Good" }).click();
  await page.getByRole("checkbox", { name: "Friends" }).click();
  await saveScreenshot(page, "mood.png", "dark");

  await page.getByTestId("mood.index").click();
  await page.getByTestId("positivity.link").first().waitFor();
  await page
    .getByRole("heading", { name: "What goes with your mood" })
    .evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot(page, "positivity.png", "light");
}

async function main(): Promise<void> {
  const baseURL = await serveDirectory("dev/dist");
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      baseURL,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      locale: "en-GB",
      timezoneId: "Europe/London",
    });
    await page.clock.install({ time: "2027-01-26T15:10Z" });
    await page.goto("/?sample=1y");
    await captureScreens(page);
  } finally {
    await browser.close();
  }
}

main();
