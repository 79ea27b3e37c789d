import type { Page } from "@playwright/test";

type Fault = { call: "getItem" | "setItem"; prefix: string; stalls?: true };

// In a browser AsyncStorage is localStorage, and it waits for whatever a call returns.
function interfere({ call, prefix, stalls }: Fault) {
  const working = Storage.prototype[call].bind(localStorage);
  const mended = new Promise((resolve) => addEventListener("mend", resolve));
  const replace = (by: (key: string, value: string) => unknown) =>
    Object.assign(Storage.prototype, { [call]: by });
  mended.then(() => replace(working));
  replace((key, value) => {
    if (key.startsWith("stand-in:") || !key.startsWith(prefix))
      return working(key, value);
    if (stalls) return mended.then(() => working(key, value));
    throw new Error("The storage is out of order.");
  });
}

/** The fault outlasts a restart. Returns the function that mends it. */
async function breakStorage(page: Page, fault: Fault) {
  const script = await page.addInitScript(interfere, fault);
  await page.evaluate(interfere, fault);
  return async () => {
    await script.dispose();
    await page.evaluate(() => dispatchEvent(new Event("mend")));
  };
}

export function failReads(page: Page, prefix: string) {
  return breakStorage(page, { call: "getItem", prefix });
}

export function failWrites(page: Page) {
  return breakStorage(page, { call: "setItem", prefix: "" });
}

/** No write ends until the fault is mended. */
export function stallWrites(page: Page) {
  return breakStorage(page, { call: "setItem", prefix: "", stalls: true });
}

/** Every stored key with its text, whatever fault is in force. */
export function storedText(page: Page) {
  return page.evaluate((): Record<string, string> => ({ ...localStorage }));
}
