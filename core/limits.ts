export const MEGABYTE = 1_048_576;
export const GIGABYTE = 1024 * MEGABYTE;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const FREE_MAX_ACTIVE_FILES = 1;
export const FREE_MAX_VERSIONS = 3;
export const FREE_MAX_STORAGE_BYTES = 100 * MEGABYTE;
export const DEFAULT_FAIR_USE_BYTES = 100 * GIGABYTE;

export const MAX_UPLOAD_BYTES = 500 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 500_000_000;
export const MAX_OFFICE_UNPACKED_BYTES = 2 * GIGABYTE;
export const MAX_PAGE_COUNT = 50;

export const UPLOAD_RESERVATION_TTL_MS = HOUR_MS;
export const FAILED_VERSION_TTL_MS = 7 * DAY_MS;
export const MAX_FAILED_VERSIONS_PER_ACCOUNT = 5;

export const MAX_FILE_NAME_LENGTH = 120;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_FREEHAND_POINTS = 2000;
export const MAX_THREADS_PER_VERSION = 2000;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export const SIGNED_URL_TTL_MS = 15 * MINUTE_MS;
export const MAX_KEYS_PER_SIGNING_REQUEST = 200;

export const PAGE_LONG_EDGE_PX = 2048;
export const THUMBNAIL_LONG_EDGE_PX = 640;
export const TILE_SIZE_PX = 1024;
export const MAX_TILES_PER_REQUEST = 24;
export const MAX_DETAIL_DPI = 600;
export const MAX_DETAIL_LONG_EDGE_PX = 24_000;
export const MIN_PRINT_IMAGE_DPI = 150;
