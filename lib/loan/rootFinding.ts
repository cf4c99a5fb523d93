const TOLERANCE = 1e-10;
const MAX_ITERATION_COUNT = 200;

export type Evaluation = Readonly<{ value: number; derivative: number }>;
type DifferentiableFunction = (x: number) => Evaluation;

/** Stops when the step is within the tolerance, relative to 1 + x. Returns null on divergence. */
export function findRootByNewton(
  evaluateAt: DifferentiableFunction,
  initialX: number,
): number | null {
  let x = initialX;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const { value, derivative } = evaluateAt(x);
    const step = value / derivative;
    if (!Number.isFinite(step)) return null;
    x -= step;
    if (Math.abs(step) <= TOLERANCE * (1 + x)) return x;
  }
  return null;
}

/** Returns null when the function has the same sign at both bounds. */
export function findRootByBisection(
  evaluateAt: DifferentiableFunction,
  lowerBound: number,
  upperBound: number,
): number | null {
  const lowerSign = Math.sign(evaluateAt(lowerBound).value);
  const hasSignChange = lowerSign * evaluateAt(upperBound).value <= 0;
  if (!hasSignChange) return null;

  let lower = lowerBound;
  let upper = upperBound;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const midpoint = (lower + upper) / 2;
    if (upper - lower <= TOLERANCE) return midpoint;
    if (Math.sign(evaluateAt(midpoint).value) === lowerSign) lower = midpoint;
    else upper = midpoint;
  }
  return null;
}
