import { type Route, shorterArc, snapToRoute, vertexAt } from "../../lakes";
import { FAST_KMH, KMH_PER_MPS, MAX_DESCENT_S, MAX_HOLE_S, MAX_LONG_HOLE_S, SPEED_CAP_KMH } from "../limits";
import type { Hole, HoleOutcome, Mode, TrackerOptions } from "../model";
import { apartM, outruns, type Sample, secondsBetween, type Stage, type TrustedStage } from "./sample";

/** A bridge may take this much more than the user's own moving speed. */
const OWN_SPEED_FACTOR = 1.3;
/** Stands in for the user's own speed in a session's first minutes, when a phone is most likely to doze off. */
const USUAL_KMH: Record<Mode, number> = { walk: 4.5, run: 10, bike: 18 };
/** Ends closer together than this, or than their errors allow for, are a standstill. */
const SAME_PLACE = { errors: 2, shortHoleM: 50, longHoleM: 100 };
/** A bridge has a point at each corner of the route, and this many route steps apart between them. */
const BRIDGE_POINT_STEPS = 10;

export interface HolesState {
  last: Sample | null;
}

export function newHoles(): HolesState {
  return { last: null };
}

/** What becomes of a hole, and the samples that take the next stages to its end. */
interface Crossing {
  outcome: HoleOutcome;
  samples: Sample[];
  arcM?: number;
}

function skip(to: Sample, outcome: HoleOutcome): Crossing {
  return { outcome, samples: [{ ...to, link: "skip" }] };
}

/** Bridges each hole in a straight line or along the route, or skips it, and logs which it was. */
export function holesStage(
  state: HolesState,
  { mode, route }: TrackerOptions,
  ownKmh: () => number | null,
  log: Hole[],
  next: Stage,
): TrustedStage {
  const capMps = SPEED_CAP_KMH[mode] / KMH_PER_MPS;
  const ownMps = (): number => (ownKmh() ?? USUAL_KMH[mode]) / KMH_PER_MPS;

  function bridgeStraight(from: Sample, to: Sample): Crossing {
    // The speed cap judges the rest. This is for a vehicle that stays under it for longer than a descent lasts.
    const limitMps = Math.max(FAST_KMH[mode] / KMH_PER_MPS, ownMps() * OWN_SPEED_FACTOR);
    if (secondsBetween(from, to) > MAX_DESCENT_S && outruns(from, to, limitMps)) return skip(to, "tooFast");
    return { outcome: outruns(from, to, capMps) ? "tooFast" : "bridged", samples: [to] };
  }

  function bridgeAlong(route: Route, from: Sample, to: Sample): Crossing {
    const [start, end] = [snapToRoute(route, from), snapToRoute(route, to)];
    if (!start || !end) return skip(to, "offRoute");
    const steps = shorterArc(route, start.index, end.index);
    const count = Math.abs(steps);
    const arcM = count * route.stepM;
    const seconds = secondsBetween(from, to);
    if (arcM > Math.min(ownMps() * OWN_SPEED_FACTOR, capMps) * seconds) return skip(to, "tooFast");

    // Any rest comes first, as the timeline has it between any two entries.
    const stepMs = (Math.min(seconds, arcM / ownMps()) * 1000) / (count || 1);
    const indexAt = (step: number): number =>
      (start.index + step * Math.sign(steps) + route.stepCount) % route.stepCount;
    const samples: Sample[] = [];
    for (let step = 0; step <= count; step++) {
      const isCorner = route.legs[indexAt(step)] !== route.legs[indexAt(step + 1)];
      if (step % BRIDGE_POINT_STEPS && step < count && !isCorner) continue;
      const timeMs = Math.round(to.timeMs - (count - step) * stepMs);
      samples.push({ ...to, ...vertexAt(route, indexAt(step)), timeMs, link: step ? "bridge" : "rest" });
    }
    return { outcome: "bridged", samples: [...samples, { ...to, link: "rest" }], arcM };
  }

  function cross(from: Sample, to: Sample, isLong: boolean): Crossing {
    if (to.link === "skip") return skip(to, "tooFast");
    if (!isLong) return bridgeStraight(from, to);
    if (secondsBetween(from, to) > MAX_LONG_HOLE_S) return skip(to, "tooLong");
    return route ? bridgeAlong(route, from, to) : skip(to, "offRoute");
  }

  return {
    push(sample, cause) {
      const { last } = state;
      state.last = sample;
      if (!last || cause === null || cause === "start") return next.push(sample);

      const isLong = secondsBetween(last, sample) > MAX_HOLE_S;
      const straightM = apartM(last, sample);
      const noiseM = SAME_PLACE.errors * (last.errorM + sample.errorM);
      if (straightM < Math.max(noiseM, isLong ? SAME_PLACE.longHoleM : SAME_PLACE.shortHoleM)) {
        return next.push(isLong ? { ...sample, link: "rest" } : sample);
      }
      const { outcome, samples, arcM } = cross(last, sample, isLong);
      log.push({ fromMs: last.timeMs, toMs: sample.timeMs, cause, outcome, distanceM: Math.round(arcM ?? straightM) });
      for (const point of samples) next.push(point);
    },
    finish: next.finish,
  };
}
