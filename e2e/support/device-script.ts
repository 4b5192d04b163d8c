/**
 * Runs in the page before the app. It gives the page a clock that fixes move forward, so that an hour's walk takes
 * seconds. Chromium stamps a position with the real time, so the wanted time travels in its altitude.
 */
export const deviceScript = (startMs: number) => `(() => {
  const realNow = Date.now;
  const shift = () => Number(localStorage.clockShiftMs);
  const device = (window.device = { watchers: 0, deliveredMs: 0, onDelivery() {} });
  device.setTime = (timeMs) => (localStorage.clockShiftMs = timeMs - realNow());
  if (!location.protocol.startsWith("http")) return;
  if (!localStorage.clockShiftMs) device.setTime(${startMs});
  const now = () => realNow() + shift();
  window.Date = new Proxy(Date, {
    construct: (target, args, subclass) => Reflect.construct(target, args.length ? args : [now()], subclass),
    get: (target, key) => (key === "now" ? now : target[key]),
  });

  Object.defineProperty(GeolocationPosition.prototype, "timestamp", {
    get() { return this.coords.altitude ?? now(); },
  });
  const { watchPosition, clearWatch } = Geolocation.prototype;
  const watches = new Set();
  Geolocation.prototype.watchPosition = function (onFix, ...rest) {
    const id = watchPosition.call(this, (position) => {
      // A new watch is first given the last position again, which after a reload must not wind the clock back.
      if (position.timestamp > Number(localStorage.newestFixMs ?? 0)) {
        device.setTime((localStorage.newestFixMs = position.timestamp));
      }
      device.deliveredMs = Math.max(device.deliveredMs, position.timestamp);
      onFix(position);
      device.onDelivery();
    }, ...rest);
    device.watchers = watches.add(id).size;
    return id;
  };
  Geolocation.prototype.clearWatch = function (id) {
    watches.delete(id);
    device.watchers = watches.size;
    clearWatch.call(this, id);
  };
})()`;
