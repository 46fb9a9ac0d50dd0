import { memoize } from 'es-toolkit';
import type { Locale } from '../../../../core/i18n/locales';
import type { EpochMillis } from '../../../../core/records/base';

const getFormatter = memoize(
  (locale: Locale) =>
    new Intl.DateTimeFormat(locale, {
      dateStyle: 'long',
      timeStyle: 'long',
      hourCycle: 'h23',
      timeZone: 'UTC',
    }),
);

/** In UTC, since the parties to a certificate may be in different time zones. */
export function formatTimestamp(time: EpochMillis, locale: Locale): string {
  return getFormatter(locale).format(time);
}
