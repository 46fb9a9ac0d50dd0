/** In priority order: readers mostly move forward. */
const PRELOAD_OFFSETS = [1, -1, 2];

export function getPagesToPreload<Page>(
  pages: readonly Page[],
  pageIndex: number,
): Page[] {
  return PRELOAD_OFFSETS.map(offset => pageIndex + offset)
    .filter(index => index >= 0 && index < pages.length)
    .map(index => pages[index]);
}
