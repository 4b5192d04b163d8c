import { createFakeServer } from "./fake";
import { connectTo, type Server } from "./network";
import { startRealServer } from "./real-server";

export const SERVER_KINDS = ["fake", "real"] as const;

/** Connects each test of the enclosing block to a server. The fake is new for each test; the real one is shared. */
export function serverForTests(kind: (typeof SERVER_KINDS)[number] = "fake"): Server {
  const server = {} as Server & { stop?(): Promise<unknown> };
  if (kind === "real") {
    beforeAll(async () => void Object.assign(server, await startRealServer()), 120_000);
    afterAll(() => server.stop?.());
  }
  beforeEach(() => connectTo(kind === "fake" ? Object.assign(server, createFakeServer()) : server));
  return server;
}
