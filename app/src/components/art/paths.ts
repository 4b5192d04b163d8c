/** SVG path data for shapes that the drawings repeat. */

export function disc(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0z`;
}

export function waves(x: number, y: number, count: number, length = 12): string {
  return `M${x} ${y}${`q${length / 2} ${length / 2.4} ${length} 0`.repeat(count)}`;
}

/** Clockwise from the top. */
export function pointOnCircle(x: number, y: number, radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
}

export function repeated(count: number, piece: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => piece(index)).join("");
}

/** A circle whose edge is `count` rounded teeth. */
export function scalloped(x: number, y: number, radius: number, count: number, depth: number): string {
  const at = (reach: number, tooth: number): string => pointOnCircle(x, y, reach, tooth / count);
  const inner = radius - depth;
  return `M${at(inner, 0)}${repeated(count, (tooth) => `Q${at(radius + depth, tooth + 0.5)} ${at(inner, tooth + 1)}`)}z`;
}
