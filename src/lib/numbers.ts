/** Rounds half away from zero, after discarding floating-point error (1.005 gives 1.01). */
export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(12))) / scale;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
