import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState';

export default function SingleVersionState(): ReactElement {
  const { t } = useTranslation('compare');
  return (
    <EmptyState
      icon={Columns2}
      title={t('singleVersion.title')}
      message={t('singleVersion.message')}
    />
  );
}
