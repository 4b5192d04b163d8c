import { callsOf, duringNext, failOnce, network, refusal } from "@test/api/network";
import { fakeServerForTests, serverForTests } from "@test/api/servers";
import { skip } from "@test/api/users";
import { finished, newPhone } from "@test/app";
import { phone, setOnline } from "@test/fakes/phone";
import { launchOnline } from "@test/online-app";

const MINUTE_MS = 60_000;
let app, email;

const getMe = (userId?: string) => app.request("getMe", {}, userId);
const sentence = (work) => work.catch(require("../call-failure").describeFailure);
const names = () => network.calls.map((call) => call.name);

async function signIn(server) {
  newPhone("ios");
  app = await launchOnline(server);
  email = await app.signInAs();
  network.calls.length = 0;
}

describe("a failure", () => {
  const server = fakeServerForTests();
  beforeEach(() => signIn(server));

  test("offline, unreachable and refused are told apart, and worded", async () => {
    setOnline(false);
    await expect(getMe()).rejects.toMatchObject({ kind: "offline" });
    expect(await sentence(getMe())).toMatch(/^You are offline/);
    expect(network.calls).toEqual([]);
    setOnline(true);
    await app.quiet();

    const loginPage = { status: 200, text: "<html>Hotel Wi-Fi</html>" };
    const others = [loginPage, { status: 200, text: "{}" }, { status: 401, text: '{"error":"proxy"}' }];
    for (const fault of ["down", "lostReply", refusal("internal"), ...others] as const) {
      failOnce("getMe", fault);
      await expect(getMe()).rejects.toMatchObject({ kind: "unreachable" });
    }
    expect(callsOf("refreshTokens")).toEqual([]);

    failOnce("getMe", refusal("rate_limited", 600));
    expect(await sentence(getMe())).toBe("Too many tries. Try again in 10 min.");
    failOnce("getMe", refusal("unsupported_media_type"));
    expect(await sentence(getMe())).toBe("The server did not accept that.");
  });

  test("a slow answer is awaited, and silence given up on after 15 s", async () => {
    network.latencyMs = 14_000;
    expect(await finished(getMe())).toMatchObject({ email });
    const startMs = Date.now();
    failOnce("getMe", "silence");
    await expect(finished(getMe())).rejects.toMatchObject({ kind: "unreachable" });
    expect(Date.now() - startMs).toBe(15_000);
  });
});

describe("tokens", () => {
  const server = serverForTests();
  beforeEach(() => signIn(server));

  test("a token is renewed before it expires, once for all who need it", async () => {
    skip(12 * MINUTE_MS);
    await getMe();
    skip(2 * MINUTE_MS);
    await Promise.all([getMe(), getMe(), getMe()]);
    expect(names()).toEqual(["getMe", "refreshTokens", "getMe", "getMe", "getMe"]);
  });

  test("calls that meet a 401 share one refresh, and are repeated once", async () => {
    const rejected = `Bearer ${phone.keychain.get("accessToken")!.value}`;
    network.fault = (call) => call.headers.authorization === rejected && refusal("unauthorized");
    await Promise.all([getMe(), getMe(), getMe()]);
    expect(callsOf("refreshTokens")).toHaveLength(1);

    network.calls.length = 0;
    network.fault = (call) => call.name === "getMe" && refusal("unauthorized");
    await expect(getMe()).rejects.toMatchObject({ code: "unauthorized" });
    expect(names()).toEqual(["getMe", "refreshTokens", "getMe"]);
    expect(app.currentUserId()).not.toBe("local");
  });

  test("new tokens that the keychain would not take cost nothing, however often", async () => {
    for (let attempt = 0; attempt < 3; attempt++) {
      skip(20 * MINUTE_MS);
      duringNext("refreshTokens", () => (phone.lock = "lockedSinceBoot"));
      await expect(getMe()).rejects.toThrow("User interaction");
      phone.lock = "unlocked";
    }
    app = await launchOnline(server);
    expect(await getMe()).toMatchObject({ email });
  });

  test("a request made for one user never carries another's token", async () => {
    const annaId = app.currentUserId();
    let other;
    skip(20 * MINUTE_MS);
    duringNext("refreshTokens", async () => {
      await app.signOut();
      other = await app.signInAs();
    });
    await expect(getMe()).rejects.toMatchObject({ kind: "refused" });
    await expect(getMe(annaId)).rejects.toMatchObject({ kind: "refused" });
    await app.quiet();
    expect(await getMe()).toMatchObject({ email: other });
  });
});
