import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

/** Serves `directory` on a free loopback port until the process exits. Returns the base URL. */
export async function serveDirectory(directory: string): Promise<string> {
  const server = createServer(sirv(directory)).listen(0, "127.0.0.1").unref();
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return `http://127.0.0.1:${port}`;
}
