export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

export function calculateStandardDeviation(values: number[]): number {
  const mean = calculateMean(values);
  return Math.sqrt(calculateMean(values.map((value) => (value - mean) ** 2)));
}
