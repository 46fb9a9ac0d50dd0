import { memoize } from 'es-toolkit';
import { MEGABYTE } from '../limits';
import type { EpochMillis } from '../records/base';

const MILLIMETERS_PER_POINT = 25.4 / 72;

function formatNumber(
  value: number,
  locale: string,
  maximumFractionDigits: number = 1,
): string {
  return value.toLocaleString(locale, { maximumFractionDigits });
}

/** The number only; the unit belongs to the translated sentence. Never rounds to 0. */
export function formatMegabytes(byteCount: number, locale: string): string {
  const megabytes = byteCount === 0 ? 0 : Math.max(0.1, byteCount / MEGABYTE);
  return formatNumber(megabytes, locale);
}

/** The number only; the unit belongs to the translated sentence. */
export function formatMillimeters(lengthPt: number, locale: string): string {
  return formatNumber(lengthPt * MILLIMETERS_PER_POINT, locale);
}

// Constructing a formatter costs far more than using it, and lists format every row.
const getDateFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
);
const getTimeFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }),
);

export function formatDate(time: EpochMillis, locale: string): string {
  return getDateFormat(locale).format(time);
}

export function formatTime(time: EpochMillis, locale: string): string {
  return getTimeFormat(locale).format(time);
}

export function formatDateTime(time: EpochMillis, locale: string): string {
  return `${formatDate(time, locale)}, ${formatTime(time, locale)}`;
}
