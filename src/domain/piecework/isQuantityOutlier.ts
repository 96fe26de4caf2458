export const MIN_SAMPLE_SIZE = 2;

// An extra digit or a missed decimal separator multiplies a quantity by about 10.
const MEDIAN_FACTOR = 4;

/** Whether `quantity` is so far above `otherQuantities` that it may be a typing error. */
export function isQuantityOutlier(quantity: number, otherQuantities: readonly number[]): boolean {
  const descendingQuantities = [...otherQuantities].sort((first, second) => second - first);
  const maximum = descendingQuantities[0] ?? 0;
  const median = descendingQuantities[Math.floor((descendingQuantities.length - 1) / 2)] ?? 0;
  return (
    otherQuantities.length >= MIN_SAMPLE_SIZE &&
    quantity > maximum &&
    quantity > MEDIAN_FACTOR * median
  );
}
