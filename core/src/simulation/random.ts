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
