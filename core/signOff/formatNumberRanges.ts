/** `[5, 1, 2, 3]` gives `1–3, 5`. */
export function formatNumberRanges(numbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of [...new Set(numbers)].sort((a, b) => a - b)) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) {
      range.last = number;
    } else {
      ranges.push({ first: number, last: number });
    }
  }
  return ranges
    .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
    .join(', ');
}
