import fc from "fast-check";
import { beforeEach } from "vitest";

fc.configureGlobal({ seed: 20270107 });

beforeEach(() => {
  process.env.TZ = "Europe/London";
});
