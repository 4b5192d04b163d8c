import type { Offset, Size } from "./camera";

export interface Box extends Offset, Size {}

const CIRCLE_SEARCH_STEPS = 20;

export const distance = (a: Offset, b: Offset): number => Math.hypot(a.x - b.x, a.y - b.y);

const between = (a: Offset, b: Offset, share: number): Offset => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

export function boxAround({ x, y }: Offset, width: number, height = width): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function contains(box: Box, { x, y }: Offset, margin = 0): boolean {
  return (
    x >= box.x - margin && x <= box.x + box.width + margin && y >= box.y - margin && y <= box.y + box.height + margin
  );
}

export function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Whether the ring's line passes through the box. It runs at each frame of a pan, so it allocates nothing. */
export function crossesBox(ring: readonly Offset[], { x, y, width, height }: Box): boolean {
  const right = x + width;
  const bottom = y + height;
  for (let index = 0, a = ring[ring.length - 1]; index < ring.length; a = ring[index++]) {
    const b = ring[index];
    if ((a.x <= x && b.x <= x) || (a.x >= right && b.x >= right)) continue;
    if ((a.y <= y && b.y <= y) || (a.y >= bottom && b.y >= bottom)) continue;
    const across = b.x - a.x;
    const down = b.y - a.y;
    const offLine = across * (y + height / 2 - a.y) - down * (x + width / 2 - a.x);
    if (2 * Math.abs(offLine) < Math.abs(across) * height + Math.abs(down) * width) return true;
  }
  return false;
}

/** How often the straight way between two points crosses the ring. */
export function crossingsOf(ring: readonly Offset[], from: Offset, to: Offset): number {
  const isLeftOf = (a: Offset, b: Offset, { x, y }: Offset): boolean =>
    (b.x - a.x) * (y - a.y) > (b.y - a.y) * (x - a.x);
  const [left, right] = [Math.min(from.x, to.x), Math.max(from.x, to.x)];
  let crossings = 0;
  for (let index = 0, a = ring[ring.length - 1]; index < ring.length; a = ring[index++]) {
    const b = ring[index];
    if ((a.x < left && b.x < left) || (a.x > right && b.x > right)) continue;
    if (isLeftOf(from, to, a) !== isLeftOf(from, to, b) && isLeftOf(a, b, from) !== isLeftOf(a, b, to)) crossings++;
  }
  return crossings;
}

export function encloses(outer: Box, inner: Box): boolean {
  return contains(outer, inner) && contains(outer, { x: inner.x + inner.width, y: inner.y + inner.height });
}

export function isInsideRing(ring: readonly Offset[], { x, y }: Offset): boolean {
  const crossings = ring.filter((a, index) => {
    const b = ring[(index + 1) % ring.length];
    return a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x);
  });
  return crossings.length % 2 === 1;
}

/** About the largest circle that fits inside the ring, found among the points of a coarse grid. */
export function widestCircleIn(ring: readonly Offset[]): Offset & { radius: number } {
  const [xs, ys] = [ring.map(({ x }) => x), ring.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const step = Math.max(right - left, bottom - top) / CIRCLE_SEARCH_STEPS;
  const edge = pointsAlong([...ring, ring[0]], step);
  let widest = { ...ring[0], radius: 0 };
  for (let x = left; x < right; x += step) {
    for (let y = top; y < bottom; y += step) {
      const radius = distance(nearestOf(edge, { x, y }), { x, y });
      if (radius > widest.radius && isInsideRing(edge, { x, y })) widest = { x, y, radius };
    }
  }
  return widest;
}

/** The line with each corner replaced by a short curve. Its ends stay. */
export function roundCorners(line: readonly Offset[], radius: number): Offset[] {
  return line.flatMap((corner, index) => {
    if (index === 0 || index === line.length - 1) return [corner];
    const towards = (other: Offset): Offset => between(corner, other, Math.min(0.5, radius / distance(corner, other)));
    const [from, to] = [towards(line[index - 1]), towards(line[index + 1])];
    return [0, 0.2, 0.4, 0.6, 0.8, 1].map((share) =>
      between(between(from, corner, share), between(corner, to, share), share),
    );
  });
}

/** Points along the line, `step` apart, from its start. */
export function pointsAlong(line: readonly Offset[], step: number): Offset[] {
  const points: Offset[] = [];
  let ahead = 0;
  for (let index = 1; index < line.length; index++) {
    const length = distance(line[index - 1], line[index]);
    for (; ahead < length; ahead += step) points.push(between(line[index - 1], line[index], ahead / length));
    ahead -= length;
  }
  return points;
}

export function nearestOf(points: readonly Offset[], target: Offset): Offset {
  return points.reduce((best, point) => (distance(point, target) < distance(best, target) ? point : best));
}

export function pathThrough(line: readonly Offset[]): string {
  return `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}
