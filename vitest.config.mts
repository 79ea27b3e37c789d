import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/mobile/src,packages,bench,dev,scripts}/**/*.test.ts"],
    setupFiles: ["packages/domain/test/setup.ts"],
    testTimeout: 60_000,
  },
});
