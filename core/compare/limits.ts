/** Keeps one request well within the client's timeout, even for poster-sized pages. */
export const MAX_PAGES_PER_COMPARISON = 4;

/** Above this count, neighboring regions are merged; none is dropped. */
export const MAX_REGIONS_PER_PAGE = 50;
