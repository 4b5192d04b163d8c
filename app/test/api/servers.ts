import { idle } from "../app";
import { killApp } from "../fakes/phone";
import { createFakeServer } from "./fake-server";
import { connectTo, type Server } from "./network";
import { type RealServer, startRealServer } from "./real-server";

/** Connects each test of the enclosing block to the real server, which is as new for each. */
export function serverForTests(): RealServer {
  const server = {} as RealServer;
  let started: RealServer, emptyBackup: string;
  beforeAll(async () => {
    started = await startRealServer();
    emptyBackup = await started.backUp();
  });
  // Each test gets the methods anew, since it may wrap them.
  beforeEach(() => connectTo(Object.assign(server, started)));
  afterEach(async () => {
    killApp();
    await idle();
    await started.setProduction(false);
    await started.restore(emptyBackup);
  });
  afterAll(() => started.stop());
  return server;
}

/** The same with the fake, which takes no time to start. */
export function fakeServerForTests(): Server {
  const server = {} as Server;
  beforeEach(() => connectTo(Object.assign(server, createFakeServer())));
  return server;
}
