/** Bounds the series' length. Beyond it, the 95% critical value changes by less than 0.003. */
const MAX_DEGREES_OF_FREEDOM = 1000;
const BISECTION_STEP_COUNT = 30;

/**
 * Returns P(|T| <= sqrt(degreesOfFreedom) * tan(angle)), by the finite series in cos(angle) that
 * the distribution has for an integer degreesOfFreedom.
 */
function calculateCentralProbability(angle: number, degreesOfFreedom: number): number {
  const cosine = Math.cos(angle);
  const isOdd = degreesOfFreedom % 2 === 1;
  let term = isOdd ? cosine : 1;
  let series = 0;
  for (let power = isOdd ? 1 : 0; power <= degreesOfFreedom - 2; power += 2) {
    series += term;
    term *= (cosine * cosine * (power + 1)) / (power + 2);
  }
  return isOdd ? ((angle + Math.sin(angle) * series) * 2) / Math.PI : Math.sin(angle) * series;
}

/**
 * Returns the t for which P(|T| <= t) is confidenceLevel under Student's t distribution.
 * degreesOfFreedom (>= 1) is rounded down, which can only increase t.
 */
export function calculateCriticalValue(confidenceLevel: number, degreesOfFreedom: number): number {
  const integerDegrees = Math.min(Math.floor(degreesOfFreedom), MAX_DEGREES_OF_FREEDOM);
  let lowAngle = 0;
  let highAngle = Math.PI / 2;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const angle = (lowAngle + highAngle) / 2;
    if (calculateCentralProbability(angle, integerDegrees) < confidenceLevel) lowAngle = angle;
    else highAngle = angle;
  }
  return Math.sqrt(integerDegrees) * Math.tan(highAngle);
}
