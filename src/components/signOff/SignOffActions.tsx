import FileDown from 'lucide-react-native/icons/file-down';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedDownload } from '../../hooks/signOff/useSharedDownload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import AppText from '../AppText';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

interface SignOffActionsProps {
  versionId: string;
  hasDecisions: boolean;
  hasComments: boolean;
}

export default function SignOffActions({
  versionId,
  hasDecisions,
  hasComments,
}: SignOffActionsProps): ReactElement {
  const { t } = useTranslation(['signOff', 'errors', 'viewer']);
  const locale = useLocale();
  const isOnline = useIsOnline();
  const certificate = useSharedDownload('exportCertificate');
  const feedback = useSharedDownload('exportFeedback');
  const original = useSharedDownload('getOriginal');
  // The system presents one share sheet at a time.
  const canShare =
    isOnline && ![certificate, feedback, original].some(item => item.isPending);

  return (
    <>
      <Button
        label={t('actions.certificate')}
        icon={Share}
        isLoading={certificate.isPending}
        disabled={!canShare || !hasDecisions}
        onPress={() => certificate.mutate({ versionId, locale })}
      />
      {!hasDecisions && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('errors:no-decision')}
        </AppText>
      )}
      <ListGroup>
        <ListRow
          icon={MessageSquareShare}
          title={t('actions.feedback')}
          subtitle={t(
            hasComments ? 'actions.feedbackHint' : 'viewer:threads.empty.all',
          )}
          isLoading={feedback.isPending}
          disabled={!canShare || !hasComments}
          onPress={() => feedback.mutate({ versionId, locale })}
        />
        <ListRow
          icon={FileDown}
          title={t('actions.original')}
          subtitle={t('actions.originalHint')}
          isLoading={original.isPending}
          disabled={!canShare}
          onPress={() => original.mutate({ versionId })}
        />
      </ListGroup>
    </>
  );
}
