import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import IconButton from '../IconButton';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export default function PageStepper({
  pageIndex,
  pageCount,
  onChange,
}: PageStepperProps): ReactElement {
  const { t } = useTranslation('viewer');
  const number = pageIndex + 1;

  return (
    <View style={commonStyles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('pages.previous')}
        disabled={number === 1}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText
        variant="label"
        aria-label={t('pages.position', { number, total: pageCount })}
      >
        {number}/{pageCount}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('pages.next')}
        disabled={number === pageCount}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}
