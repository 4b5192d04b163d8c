import { offsetBy } from "../../geo";
import { RECEPTION } from "../../simulation";
import type { Mode } from "../model";
import { Day, shifted, silent, weak } from "./day";

const { perfect, pocket } = RECEPTION;
const indoors = { driftM: 12, jitterM: 3, accuracyM: 22 };
const jumpy = { driftM: 0, jitterM: 3, accuracyM: 6 };

/** Each figure is [right value, slack]: metres travelled, moving seconds, metres covered. */
export interface DayOut {
  name: string;
  mode: Mode;
  day: (seed: number) => Day;
  every?: number;
  m?: number[];
  s?: number[];
  covered?: number[];
}

const out = (name: string, mode: Mode, day: DayOut["day"], want: Partial<DayOut>): DayOut => ({
  name,
  mode,
  day,
  ...want,
});
const kilometre = { m: [1000, 30], s: [720, 15], covered: [1000, 30] };
const interrupted = (seed: number, middle: (day: Day) => Day, sky = RECEPTION.openSky) =>
  middle(new Day(seed, sky).go(500, 5)).go(500, 5);
const lights = (kmh: number) => (day: Day) => day.go(15, 8).go(500, kmh).go(20, 6).stand(40);
const zero = () => ({ speedMps: 0 });
const zigzag = (legs: number, m: number) => Array.from({ length: legs }, (_, leg) => (leg % 2 ? [m, 0] : [0, m]));
const switchbacks = Array.from({ length: 20 }, (_, leg) => [leg % 2 ? 60 : -60, 8]);
const lap = Array.from({ length: 40 }, (_, leg) => [
  10 * Math.cos((leg * Math.PI) / 20),
  10 * Math.sin((leg * Math.PI) / 20),
]);

export const DAYS_OUT: DayOut[] = [
  ...[1, 3, 5].map((every) =>
    out(`a walk with fixes that scatter, one every ${every} s`, "walk", (s) => new Day(s, jumpy).go(3000, 4), {
      m: [3000, 60],
      every,
    }),
  ),
  ...[1, 5, 30, 60].flatMap((every) => [
    out(`a walk with a fix every ${every} s`, "walk", (s) => new Day(s).go(1000, 5), { ...kilometre, every }),
    out(`a run in a pocket with a fix every ${every} s`, "run", (s) => new Day(s, pocket).go(3000, 10), {
      m: [3000, 100],
      s: [1080, 20],
      covered: [3000, 50],
      every,
    }),
    out(
      `a ride with lunch and a fix every ${every} s`,
      "bike",
      (s) => new Day(s).go(2000, 20).stand(1800).go(2000, 20),
      { m: [4000, 80], s: [720, 10 + 2 * every], covered: [4000, 30], every },
    ),
    out(`a train with a fix every ${every} s`, "walk", (s) => new Day(s).go(500, 5).go(5000, 70).go(500, 5), {
      m: [1000, 40 + 3 * every],
      covered: [1000, 50 + 3 * every],
      every,
    }),
    out(`an hour indoors with a fix every ${every} s`, "walk", (s) => new Day(s, indoors).stand(3600), {
      m: [0, 0],
      s: [0, 0],
      every,
    }),
  ]),

  out("a walk in a pocket", "walk", (s) => new Day(s, pocket).go(3000, 5), { m: [3000, 100], s: [2160, 20] }),
  out("a stroll at 1.5 km/h", "walk", (s) => new Day(s).go(1000, 1.5), {
    m: [1000, 70],
    s: [2400, 150],
    covered: [1000, 35],
  }),
  out("a stroll at 1.5 km/h in a pocket", "walk", (s) => new Day(s, pocket).go(1000, 1.5), {
    m: [1000, 130],
    s: [2400, 300],
    covered: [1000, 70],
  }),
  out("a shuffle below 1 km/h", "walk", (s) => interrupted(s, (d) => d.go(100, 0.6), perfect), {
    m: [1080, 30],
    s: [720, 15],
    covered: [1100, 15],
  }),
  out("a walker at 9 km/h", "walk", (s) => new Day(s).go(3000, 9), {
    m: [3000, 40],
    s: [1200, 10],
    covered: [3000, 30],
  }),
  out("a walker at 9 km/h in a pocket", "walk", (s) => new Day(s, pocket).go(3000, 9), {
    m: [3000, 70],
    s: [1200, 15],
  }),
  out("a runner at 20 km/h", "run", (s) => new Day(s, pocket).go(4000, 20), { m: [4000, 60], s: [720, 5] }),
  out("a dash across a road", "walk", (s) => interrupted(s, (d) => d.go(20, 15)), {
    m: [1020, 30],
    covered: [1020, 30],
  }),
  out("a jog in walk mode", "walk", (s) => new Day(s).go(3000, 12), { m: [0, 40], s: [0, 15], covered: [0, 40] }),
  out("a jog in walk mode, in a pocket", "walk", (s) => new Day(s, pocket).go(3000, 12), { m: [0, 120] }),
  out("jogging between walks", "walk", (s) => new Day(s).repeat(5, (d) => d.go(200, 13).go(80, 5)), { m: [400, 50] }),

  out("street corners", "walk", (s) => new Day(s).roam(zigzag(40, 50), 5), { m: [2000, 50], s: [1440, 10] }),
  out("street corners by bike", "bike", (s) => new Day(s).roam(zigzag(40, 50), 18), { m: [2000, 40] }),
  out("switchbacks", "walk", (s) => new Day(s).roam(switchbacks, 4), { m: [1211, 70], s: [1090, 15] }),
  out("laps of a track", "run", (s) => new Day(s).repeat(10, (d) => d.roam(lap, 12)), { m: [4000, 60] }),
  out("there and back", "walk", (s) => new Day(s).go(500, 5).go(-500, 5), { ...kilometre, covered: [500, 25] }),

  out("a stop of 52 s", "walk", (s) => interrupted(s, (d) => d.stand(52)), { ...kilometre, s: [772, 5] }),
  out("a stop of 70 s", "walk", (s) => interrupted(s, (d) => d.stand(70)), kilometre),
  out("a stop of 58 s without noise", "walk", (s) => interrupted(s, (d) => d.stand(58), perfect), { s: [778, 1] }),
  out("a stop of 64 s without noise", "walk", (s) => interrupted(s, (d) => d.stand(64), perfect), { s: [720, 2] }),
  out("short stops every 100 m", "walk", (s) => new Day(s).repeat(10, (d) => d.go(100, 5).stand(30)), {
    m: [1000, 50],
    s: [1020, 10],
  }),
  out("long stops every 50 m", "walk", (s) => new Day(s).repeat(20, (d) => d.go(50, 5).stand(100)), {
    m: [1000, 90],
    s: [720, 70],
    covered: [1000, 30],
  }),
  out("lunch in a pocket", "walk", (s) => interrupted(s, (d) => d.stand(3600), pocket), {
    m: [1000, 70],
    s: [720, 40],
  }),
  out("lunch without a signal", "walk", (s) => interrupted(s, (d) => d.stand(3600, weak)), kilometre),
  out(
    "a phone that always reports no speed",
    "walk",
    (s) => new Day(s).repeat(4, (d) => d.go(250, 5, zero).stand(90, zero)),
    { m: [1000, 45], s: [720, 20] },
  ),
  out("a wait before setting off", "walk", (s) => new Day(s).stand(600).go(1000, 5), kilometre),

  out(
    "accuracy flapping round 30 m",
    "walk",
    (s) => new Day(s, pocket).go(2000, 5, (_, i) => ({ accuracyM: 30 + 6 * Math.sin(i * i) })),
    { m: [2000, 70], s: [1440, 30], covered: [2000, 50] },
  ),
  out("a tunnel of 4 min 50 s", "walk", (s) => interrupted(s, (d) => d.go(400, 5, silent)), {
    m: [1400, 35],
    s: [1008, 10],
    covered: [1400, 30],
  }),
  out("a tunnel of 5 min 10 s", "walk", (s) => interrupted(s, (d) => d.go(430, 5, silent)), {
    m: [1430, 30],
    s: [1030, 15],
    covered: [1430, 30],
  }),
  out("a hole while standing", "walk", (s) => interrupted(s, (d) => d.stand(200, silent)), kilometre),
  out("a hole spent on a bus", "walk", (s) => interrupted(s, (d) => d.go(1500, 30, silent)), {
    ...kilometre,
    covered: [1000, 40],
  }),
  out("walking on while paused", "walk", (s) => interrupted(s, (d) => d.go(100, 5, silent).resume()), {
    ...kilometre,
    covered: [1000, 40],
  }),

  out("a burst of outliers", "walk", (s) => new Day(s).go(500, 5).go(30, 5, shifted(400, 0)).go(470, 5), kilometre),
  out(
    "a minute of scattered outliers",
    "walk",
    (s) =>
      new Day(s)
        .go(500, 5)
        .go(90, 5, (f, i) => offsetBy(f, 900 * Math.sin(i * i + 1), 900 * Math.cos(i * i + 1)))
        .go(410, 5),
    kilometre,
  ),
  out(
    "an outlier every 20 s",
    "walk",
    (s) => new Day(s).go(1000, 5, (f, i) => (i % 20 === 10 ? offsetBy(f, 60, -30) : {})),
    kilometre,
  ),
  out(
    "small spikes on a ride",
    "bike",
    (s) => new Day(s).go(3000, 20, (f, i) => (i % 20 === 10 ? offsetBy(f, 18, -12) : {})),
    { m: [3000, 40], covered: [3000, 30] },
  ),
  out(
    "a jump of 100 m that stays",
    "walk",
    (s) => new Day(s).go(500, 5).go(500, 5, shifted(60, 80)).stand(1, shifted(60, 80)),
    { m: [1000, 30], s: [720, 15] },
  ),
  out(
    "a jump, and silence until it looks reachable",
    "walk",
    (s) => new Day(s).go(500, 5).go(300, 2000, silent).stand(1).stand(240, silent).go(500, 5),
    { m: [1000, 30], covered: [1000, 40] },
  ),
  out(
    "a cold start",
    "walk",
    (s) => new Day(s).stand(3, (f, i) => ({ ...offsetBy(f, 25 - 8 * i, 0), accuracyM: 28 - 8 * i })).go(1000, 5),
    kilometre,
  ),

  out("a car with red lights", "walk", (s) => interrupted(s, (d) => d.repeat(6, lights(45))), {
    m: [1020, 60],
    s: [760, 50],
    covered: [1020, 70],
  }),
  out("a car with red lights, in run mode", "run", (s) => new Day(s).go(1000, 10).repeat(6, lights(45)), {
    m: [1020, 50],
    covered: [1020, 60],
  }),
  out("a slow ferry", "walk", (s) => interrupted(s, (d) => d.stand(300).go(1200, 13).stand(120)), {
    m: [1000, 45],
    s: [720, 25],
  }),
  out("a descent at 70 km/h", "bike", (s) => new Day(s).go(1000, 25).go(2000, 70).go(1000, 25), {
    m: [2000, 50],
    s: [288, 6],
    covered: [4000, 30],
  }),
  out("a descent with a fix every 30 s", "bike", (s) => new Day(s).go(1000, 25).go(2000, 68).go(1000, 25), {
    covered: [4000, 30],
    every: 30,
  }),
  out("70 km/h for 4 minutes", "bike", (s) => new Day(s).go(1000, 25).go(4700, 70).go(1000, 25), {
    m: [2000, 50],
    covered: [2000, 60],
  }),
  out("a train in bike mode", "bike", (s) => new Day(s).go(1000, 25).go(2000, 85).go(1000, 25), {
    m: [2000, 50],
    covered: [2000, 60],
  }),
];
