import { type LatLon, metresBetween, offsetBy, pointBetween } from "../geo";
import type { Fix } from "../tracking";

/** A receiver's error, as standard deviations along each axis. */
export interface Reception {
  /** Wanders slowly, as the satellites and reflections change. */
  driftM: number;
  /** New at every fix. */
  jitterM: number;
  /** What the phone reports. */
  accuracyM: number;
}

export const RECEPTION = {
  perfect: { driftM: 0, jitterM: 0, accuracyM: 5 },
  openSky: { driftM: 3, jitterM: 0.5, accuracyM: 5 },
  pocket: { driftM: 6, jitterM: 1.5, accuracyM: 12 },
} satisfies Record<string, Reception>;

/** After this long the drift has forgotten most of where it was. */
const DRIFT_MEMORY_SECONDS = 60;

export interface Simulation {
  path: readonly LatLon[];
  speedKmh: number;
  /** The time of the first fix. */
  startMs: number;
  /** The same seed gives the same fixes. Default 1. */
  seed?: number;
  /** Default open sky. */
  reception?: Reception;
  /** Standstills, by metres from the start of the path. */
  stops?: readonly { atM: number; seconds: number }[];
  /** Between fixes. Default 1. */
  intervalSeconds?: number;
  segment?: number;
}

/** Gives the point so many metres along a path. The distances asked for must not go down. */
function follower(path: readonly LatLon[]): { lengthM: number; pointAt: (metres: number) => LatLon } {
  const reachedM = [0];
  for (let index = 1; index < path.length; index++) {
    reachedM.push(reachedM[index - 1] + metresBetween(path[index - 1], path[index]));
  }
  let next = 1;
  const pointAt = (metres: number): LatLon => {
    while (next < path.length && reachedM[next] <= metres) next++;
    if (next === path.length) return path[next - 1];
    const share = (metres - reachedM[next - 1]) / (reachedM[next] - reachedM[next - 1]);
    return pointBetween(path[next - 1], path[next], share);
  };
  return { lengthM: reachedM[path.length - 1], pointAt };
}

function receiver({ driftM, jitterM }: Reception, intervalSeconds: number, seed: number): (truth: LatLon) => LatLon {
  const normal = normalSource(seed);
  const kept = Math.exp(-intervalSeconds / DRIFT_MEMORY_SECONDS);
  const freshM = driftM * Math.sqrt(1 - kept ** 2);
  const axis = (): (() => number) => {
    let driftedM = normal() * driftM;
    return () => (driftedM = driftedM * kept + normal() * freshM) + normal() * jitterM;
  };
  const [northError, eastError] = [axis(), axis()];
  return (truth) => offsetBy(truth, northError(), eastError());
}

/** What a phone would report along a path at a steady speed, from its first point to its last. */
export function simulateFixes(simulation: Simulation): Fix[] {
  const { path, speedKmh, startMs, seed = 1, intervalSeconds = 1, segment = 0 } = simulation;
  const { reception = RECEPTION.openSky } = simulation;
  if (!(speedKmh > 0 && intervalSeconds > 0 && path.length > 0)) {
    throw new RangeError("A simulation needs a path, and a speed and an interval above 0.");
  }
  const speedMps = speedKmh / 3.6;
  const { lengthM, pointAt } = follower(path);
  const observe = receiver(reception, intervalSeconds, seed);
  const stops = (simulation.stops ?? [])
    .map(({ atM, seconds }) => ({ afterSeconds: Math.min(atM, lengthM) / speedMps, seconds }))
    .sort((a, b) => a.afterSeconds - b.afterSeconds);
  const totalSeconds = stops.reduce((sum, stop) => sum + stop.seconds, lengthM / speedMps);

  const fixes: Fix[] = [];
  for (let tick = 0, stop = 0, stoodSeconds = 0; tick <= Math.ceil(totalSeconds / intervalSeconds); tick++) {
    const seconds = tick * intervalSeconds;
    while (stop < stops.length && seconds - stoodSeconds >= stops[stop].afterSeconds + stops[stop].seconds) {
      stoodSeconds += stops[stop++].seconds;
    }
    const movedSeconds = Math.min(seconds - stoodSeconds, stops[stop]?.afterSeconds ?? Infinity);
    const { lat, lon } = observe(pointAt(movedSeconds * speedMps));
    const timeMs = startMs + Math.round(seconds * 1000);
    fixes.push({ lat, lon, timeMs, accuracyM: reception.accuracyM, speedMps: null, segment });
  }
  return fixes;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
/** The first draws of neighbouring seeds are alike. */
const WARM_UP_DRAWS = 8;

/** Standard normal numbers, the same for a seed on every engine: Lehmer's generator through the Box–Muller transform. */
export function normalSource(seed: number): () => number {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const uniform = (): number => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  for (let draw = 0; draw < WARM_UP_DRAWS; draw++) uniform();
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.sin(2 * Math.PI * uniform());
}
