import type { TrackPoint } from "@lake-trail/core/contracts";
import { promisify } from "node:util";
import { constants, deflate, inflate } from "node:zlib";

// A chunk is one byte that names its format, and then, deflated, each field of all its points as little-endian doubles,
// with NaN for null. Nothing is rounded, so the server measures the very numbers that the phone did.
const FORMAT = 1;
const FIELDS = ["seq", "timeMs", "lat", "lon", "accuracyM", "speedMps", "mocked"] as const;
const DOUBLE_BYTES = 8;

export async function packPoints(points: readonly TrackPoint[]): Promise<Uint8Array> {
  const columns = Buffer.alloc(points.length * FIELDS.length * DOUBLE_BYTES);
  let offset = 0;
  for (const field of FIELDS) {
    for (const point of points) offset = columns.writeDoubleLE(Number(point[field] ?? NaN), offset);
  }
  return Buffer.concat([Buffer.of(FORMAT), await promisify(deflate)(columns, { level: constants.Z_BEST_SPEED })]);
}

export async function unpackPoints(chunk: Uint8Array): Promise<TrackPoint[]> {
  if (chunk[0] !== FORMAT) throw new Error(`Track format ${chunk[0]} is from a later release.`);
  const columns = await promisify(inflate)(chunk.subarray(1));
  const length = columns.length / FIELDS.length / DOUBLE_BYTES;
  const orNull = (value: number): number | null => (Number.isNaN(value) ? null : value);
  return Array.from({ length }, (_, row) => {
    const [seq, timeMs, lat, lon, accuracyM, speedMps, mocked] = FIELDS.map((_, column) =>
      columns.readDoubleLE((column * length + row) * DOUBLE_BYTES),
    );
    return { seq, timeMs, lat, lon, accuracyM: orNull(accuracyM), speedMps: orNull(speedMps), mocked: mocked === 1 };
  });
}
