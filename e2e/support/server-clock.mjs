// Loaded into the server under test, so that no result depends on the day on which the tests run.
const RealDate = Date;
let shiftMs = Number(process.env.CLOCK_SHIFT_MS);
const now = () => RealDate.now() + shiftMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, subclass) => Reflect.construct(target, args.length ? args : [now()], subclass),
  get: (target, key) => (key === "now" ? now : target[key]),
});

process.on("message", (skippedMs) => {
  shiftMs += skippedMs;
  process.send(shiftMs);
});
process.channel?.unref();
