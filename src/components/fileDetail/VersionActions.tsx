import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSearch from 'lucide-react-native/icons/file-search';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../../core/errors';
import { getVersionQuotaRequest } from '../../../core/fileUsage';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { buildThreads, filterThreads } from '../../../core/threads/threads';
import { getAnnotationsQuery, getCommentsQuery } from '../../api/feedback';
import { useQuotaGuard } from '../../context/QuotaContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecords } from '../../hooks/useRecords';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

interface VersionActionsProps {
  file: ProofFile;
  version: Version;
}

function findAddVersionError(file: ProofFile): ErrorCode | null {
  if (file.state === 'archived') {
    return 'file-archived';
  }
  return file.unfinishedVersionId ? 'version-unfinished' : null;
}

export default function VersionActions({
  file,
  version,
}: VersionActionsProps): ReactElement {
  const { t } = useTranslation('app');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { checkQuota } = useQuotaGuard();
  // These are the Viewer's queries too, so it opens at once, and offline.
  const { data: comments = [] } = useRecords(getCommentsQuery(version.id));
  const { data: annotations = [] } = useRecords(
    getAnnotationsQuery(version.id),
  );

  const fileId = file.id;
  const versionId = version.id;
  const threads = buildThreads(comments, annotations);
  const openThreads = filterThreads(threads, 'open');
  const firstThread = openThreads.at(0) ?? threads.at(0);
  const addVersionError = findAddVersionError(file);
  const canCompare = file.latestVersionNo > 1;

  function openAddVersion(): void {
    if (checkQuota(getVersionQuotaRequest(file.latestVersionNo, 0), fileId)) {
      navigation.navigate('AddVersion', { fileId });
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={MessageSquare}
        title={t('fileActions.comments')}
        subtitle={
          firstThread &&
          t('fileActions.openThreads', {
            open: openThreads.length,
            total: threads.length,
          })
        }
        onPress={() =>
          navigation.navigate('Viewer', {
            fileId,
            versionId,
            threadId: firstThread?.id,
          })
        }
      />
      <ListRow
        icon={FilePlus}
        title={t('upload.addVersion')}
        subtitle={
          addVersionError ? getErrorMessage(addVersionError) : undefined
        }
        disabled={!isOnline || addVersionError !== null}
        onPress={openAddVersion}
      />
      <ListRow
        icon={Columns2}
        title={t('fileActions.compare')}
        subtitle={canCompare ? undefined : t('fileActions.compareHint')}
        disabled={!canCompare}
        onPress={() => navigation.navigate('Compare', { fileId })}
      />
      {version.number > 1 && (
        <ListRow
          icon={ListChecks}
          title={t('fileActions.fixCheck')}
          onPress={() => navigation.navigate('FixCheck', { fileId, versionId })}
        />
      )}
      <ListRow
        icon={BadgeCheck}
        title={t('fileActions.signOff')}
        onPress={() => navigation.navigate('SignOff', { fileId, versionId })}
      />
      <ListRow
        icon={FileSearch}
        title={t('fileActions.verify')}
        onPress={() => navigation.navigate('VerifyFile', { fileId })}
      />
    </ListGroup>
  );
}
