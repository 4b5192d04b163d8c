import { type Route, shorterArc, type Snap, snapToRoute, twinOf } from "../../lakes";
import type { SideWayOutlook } from "../model";
import type { CoveredStretches, Passage } from "./covered-stretches";
import { apartM, type Sample, secondsBetween, type Stage } from "./sample";

/** Snapping is most of the work on a fix, so it waits for both this distance and this time. */
const SNAP_EVERY = { metres: 20, seconds: 6 };
/** How much longer than the way taken the route between two snaps may be, before any allowance. */
const WINDING = 1.5;
/** The limits of a side way: its distance from the corridor, the route that it covers, and that arc's allowance. */
const SIDE_WAY = { maxOffM: 1000, maxArcM: 10_000, allowanceM: 1000 };
/** Snaps further apart than this have a hole between them, which gets a side way's allowance. */
const UNSEEN_M = 150;
/** A pause or another skip that ends this near to where it began does not break a side way. */
const RESUMES_WITHIN_M = 200;
/** A side way is covered on rejoining, within this time. Its steps keep their order. */
const REJOIN_MS = 1000;
/** Only this far outside the corridor is the user told so, or walking along its edge would buzz without end. */
const OFF_ROUTE_MARGIN_M = 15;

/** The unbroken way since the user was last on the route. */
interface Way {
  /** Where it left the route: twice where the route goes out and back along one street. */
  snaps: Snap[];
  startMs: number;
  /** The last sample that it counted. */
  end: Sample;
  lengthM: number;
  /** Null while it is on the route. */
  outlook: SideWayOutlook | null;
  /** It has been too far from the corridor, and can cover nothing any more. */
  strayed: boolean;
}

export interface CoverageState {
  snapped: Sample | null;
  /** The newest sample, while it is too close to `snapped` to be worth snapping. */
  waiting: Sample | null;
  way: Way | null;
  open: Passage | null;
  offRoute: boolean;
}

export function newCoverage(): CoverageState {
  return { snapped: null, waiting: null, way: null, open: null, offRoute: false };
}

function isDue(snapped: Sample, sample: Sample): boolean {
  return secondsBetween(snapped, sample) >= SNAP_EVERY.seconds && apartM(snapped, sample) >= SNAP_EVERY.metres;
}

/** Covers the route between consecutive snapped samples, also where a side way lies between them. */
export function coverageStage(state: CoverageState, route: Route, stretches: CoveredStretches): Stage {
  /** The steps from `from` to `to`, if the way can have stood for them. */
  function plausibleSteps({ lengthM, outlook }: Way, from: Snap, to: Snap): number | null {
    const steps = shorterArc(route, from.index, to.index);
    // Inside a corner the nearest vertex leaps from one leg to the next, by more the further off one is.
    const cornerM = 2 * (Math.max(from.corridorM, to.corridorM) + from.offsetM + to.offsetM);
    const allowanceM = outlook ? SIDE_WAY.allowanceM : Math.max(cornerM, lengthM > UNSEEN_M ? SIDE_WAY.allowanceM : 0);
    return Math.abs(steps) * route.stepM <= Math.min(SIDE_WAY.maxArcM, WINDING * lengthM + allowanceM) ? steps : null;
  }

  function arrive(way: Way | null, sample: Sample, nearest: Snap): void {
    const twin = twinOf(route, nearest);
    const snaps = twin ? [nearest, twin] : [nearest];
    const endMs = sample.timeMs;
    state.way = { snaps, startMs: endMs, end: sample, lengthM: 0, outlook: null, strayed: false };
    state.offRoute = false;
    if (!way || way.strayed || (sample.link === "skip" && !way.outlook)) return;

    const startMs = way.outlook ? Math.max(way.startMs, endMs - REJOIN_MS) : way.startMs;
    const bridged = sample.link === "bridge";
    for (const from of way.snaps) {
      for (const to of snaps) {
        const steps = plausibleSteps(way, from, to);
        if (steps)
          stretches.cover(route, { startIndex: from.index, startMs, endIndex: from.index + steps, endMs, bridged });
      }
    }
  }

  function stayOff(way: Way | null, sample: Sample): void {
    state.offRoute ||= !snapToRoute(route, sample, OFF_ROUTE_MARGIN_M);
    state.way = way;
    if (!way) return;
    if (sample.link !== "skip") way.end = sample;
    const beside = way.strayed ? null : snapToRoute(route, sample, SIDE_WAY.maxOffM);
    way.strayed = !beside;
    const isNear = (from: Snap): boolean =>
      Math.abs(shorterArc(route, from.index, beside!.index)) * route.stepM <= SIDE_WAY.maxArcM;
    way.outlook = beside && way.snaps.some(isNear) ? "willCount" : "tooFar";
  }

  function snap(sample: Sample): void {
    let { way } = state;
    if (way && sample.link !== "skip") way.lengthM += apartM(state.snapped!, sample);
    else if (way && apartM(way.end, sample) > RESUMES_WITHIN_M) way = null;
    const nearest = snapToRoute(route, sample);
    if (nearest) arrive(way, sample, nearest);
    else stayOff(way, sample);
    state.snapped = sample;
    state.waiting = null;
  }

  return {
    push(sample) {
      if (sample.link !== "move" && state.waiting) snap(state.waiting);
      if (sample.link !== "move" || isDue(state.snapped!, sample)) snap(sample);
      else state.waiting = sample;
    },
    finish() {
      if (state.waiting) snap(state.waiting);
      stretches.close();
    },
  };
}
