// Exact integer arithmetic. Products of counters and cents can exceed 2^53, and
// floating-point division misjudges limits: 7 / 100 * 100 > 7.
// The divisions take non-negative operands.

type Integer = number | bigint;

export function multiplyExactly(left: Integer, right: Integer): bigint {
  return BigInt(left) * BigInt(right);
}

export function divideRoundingDown(
  dividend: Integer,
  divisor: Integer,
): number {
  return Number(BigInt(dividend) / BigInt(divisor));
}

export function divideRoundingUp(dividend: Integer, divisor: Integer): number {
  return divideRoundingDown(BigInt(dividend) + BigInt(divisor) - 1n, divisor);
}

export function divideRoundingHalfUp(
  dividend: Integer,
  divisor: Integer,
  decimalPlaces: number = 0,
): number {
  const scale = 10 ** decimalPlaces;
  const doubledDividend = multiplyExactly(dividend, 2 * scale);
  const doubledDivisor = multiplyExactly(divisor, 2);
  return (
    divideRoundingDown(doubledDividend + BigInt(divisor), doubledDivisor) /
    scale
  );
}

/** Returns `part / whole` as a whole percentage, rounded down so that 99.6% never reads 100%. */
export function calculateWholePercentage(part: number, whole: number): number {
  return divideRoundingDown(multiplyExactly(part, 100), whole);
}

/** Tests `part / whole > limitPct / 100`. `limitPct` has at most two decimal places. */
export function exceedsPercentage(
  part: Integer,
  whole: Integer,
  limitPct: number,
): boolean {
  return (
    multiplyExactly(part, 10_000) >
    multiplyExactly(whole, Math.round(limitPct * 100))
  );
}
