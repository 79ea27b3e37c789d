import { test as base, expect } from "@playwright/test";

import { createKeys, type Keys } from "./keyboard";
import { createPhone, type Phone } from "./phone";
import { createScreens, type Screens } from "./screens";

export const test = base.extend<{ phone: Phone; ui: Screens; keys: Keys }>({
  // Whatever else a test checks, the app must run without errors and keep to its own origin.
  context: async ({ context, baseURL }, use) => {
    const problems: string[] = [];
    context.on("weberror", (failure) =>
      problems.push(`Page error: ${failure.error().stack}`),
    );
    context.on("console", (message) => {
      if (message.type() === "error")
        problems.push(`Console error: ${message.text()}`);
    });
    context.on("request", (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL)
        problems.push(`Request to another origin: ${href}`);
    });
    context.on("page", (page) =>
      page.on("websocket", (socket) =>
        problems.push(`WebSocket: ${socket.url()}`),
      ),
    );
    await use(context);
    expect(problems).toEqual([]);
  },
  phone: async ({ page }, use) => use(await createPhone(page)),
  ui: async ({ page }, use) => use(await createScreens(page)),
  keys: ({ page }, use) => use(createKeys(page)),
});

export { expect };
