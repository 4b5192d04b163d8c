import { budapestDayNumber, dateOfDayNumber, MS_PER_HOUR } from "../calendar";
import { type LatLon, roundedPoint, simplifyLine } from "../geo";
import { type Route, type RouteSpan, stepsIn, vertexAt } from "../lakes";
import { kilometresOf, nearestTown, spanLines, type StepTimes } from "../progress";
import type { CertificateFacts } from "./certificate-facts";

/** A line may move by this share of the circuit's length: about a pixel on the saved image. */
const TOLERANCE_SHARE = 1 / 5000;

interface Day {
  spans: RouteSpan[];
  firstStep: number;
  lastStep: number;
}

/** In order of date, by Budapest day number. */
function daysOf(times: StepTimes): [number, Day][] {
  const days = new Map<number, Day>();
  // Budapest's midnight is on a full hour, and finding the day for each of 20,000 steps would be slow.
  const dayOfHour = new Map<number, number>();
  times.forEach((timeMs, step) => {
    if (timeMs === Infinity) return;
    const hour = Math.floor(timeMs / MS_PER_HOUR);
    const dayNumber = dayOfHour.get(hour) ?? budapestDayNumber(timeMs);
    dayOfHour.set(hour, dayNumber);
    const day = days.get(dayNumber) ?? { spans: [], firstStep: step, lastStep: step };
    days.set(dayNumber, day);
    const span = day.spans[day.spans.length - 1];
    if (span?.toIndex === step) span.toIndex++;
    else day.spans.push({ fromIndex: step, toIndex: step + 1 });
    if (timeMs < times[day.firstStep]) day.firstStep = step;
    if (timeMs > times[day.lastStep]) day.lastStep = step;
  });
  return [...days].sort(([a], [b]) => a - b);
}

/** A day runs from the step that it covered first to the one that it covered last, whatever lies between. */
export function certificateMap(route: Route, times: StepTimes): Pick<CertificateFacts, "outline" | "start" | "days"> {
  const { lake } = route;
  const drawn = (line: LatLon[]): LatLon[] =>
    simplifyLine(line, route.stepCount * route.stepM * TOLERANCE_SHARE).map(roundedPoint);
  const days = daysOf(times);
  return {
    outline: drawn(lake.waypoints),
    start: roundedPoint(vertexAt(route, days[0][1].firstStep)),
    days: days.map(([dayNumber, { spans, firstStep, lastStep }]) => ({
      date: dateOfDayNumber(dayNumber),
      fromTown: nearestTown(lake, vertexAt(route, firstStep)),
      toTown: nearestTown(lake, vertexAt(route, lastStep)),
      coveredKm: kilometresOf(route, stepsIn(spans)),
      lines: spanLines(lake, spans).map(drawn),
    })),
  };
}
