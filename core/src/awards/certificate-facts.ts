import type { LatLon } from "../geo";
import type { LakeId } from "../lakes";
import type { Mode } from "../tracking";

/** A Budapest calendar day on which the tour covered new route. */
export interface CertificateDay {
  /** As 2027-06-30. */
  date: string;
  fromTown: string;
  toTown: string;
  /** Route first covered on this day. */
  coveredKm: number;
  /** Pieces of the route's line, simplified. Never the raw track, which may lead to someone's door. */
  lines: LatLon[][];
}

/** Frozen at issue. It carries its own geometry, so that a route update cannot change it. */
export interface CertificateFacts {
  name: string;
  lakeId: LakeId;
  mode: Mode;
  routeLengthKm: number;
  completedAtMs: number;
  /** Over all the tour's sessions, up to the last fix that added coverage. */
  distanceM: number;
  movingSeconds: number;
  /** The whole circuit, simplified; the last point joins the first. */
  outline: LatLon[];
  /** Where on the route the tour began. */
  start: LatLon;
  days: CertificateDay[];
}
