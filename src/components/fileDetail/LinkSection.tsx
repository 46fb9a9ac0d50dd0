import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProofFile } from '../../../core/records/proofs';
import { useShareUrl } from '../../hooks/files/useShareUrl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperation } from '../../hooks/useOperation';
import { showSuccessToast } from '../../utils/toasts';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import OperationDialog from '../OperationDialog';

interface LinkSectionProps {
  file: ProofFile;
}

export default function LinkSection({ file }: LinkSectionProps): ReactElement {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();
  const url = useShareUrl(file);
  const [isConfirming, setIsConfirming] = useState(false);
  const regeneration = useOperation('regenerateLink', {
    errorDisplay: 'inline',
    onSuccess: () => {
      setIsConfirming(false);
      showSuccessToast(t('link.regenerated'));
    },
  });

  return (
    <ListGroup>
      <ListRow icon={Link} title={t('link.title')} subtitle={url} />
      <ListRow
        icon={RefreshCw}
        title={t('link.regenerate')}
        trailing={null}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <OperationDialog
        isVisible={isConfirming}
        title={t('link.regenerateTitle')}
        message={t('link.regenerateMessage')}
        confirmLabel={t('link.regenerate')}
        mutation={regeneration}
        input={{ fileId: file.id }}
        onClose={() => setIsConfirming(false)}
      />
    </ListGroup>
  );
}
