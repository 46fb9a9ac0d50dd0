import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../core/i18n/format';
import type { EpochMillis } from '../../../core/records/base';
import ListHeading from '../ListHeading';

interface DateHeadingProps {
  time: EpochMillis;
}

export default function DateHeading({ time }: DateHeadingProps): ReactElement {
  const { t, i18n } = useTranslation('app');

  if (isToday(time)) {
    return <ListHeading>{t('activity.today')}</ListHeading>;
  }
  return (
    <ListHeading>
      {isYesterday(time)
        ? t('activity.yesterday')
        : formatDate(time, i18n.language)}
    </ListHeading>
  );
}
