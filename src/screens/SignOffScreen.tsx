import History from 'lucide-react-native/icons/history';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDecisionsQuery } from '../api/feedback';
import Card from '../components/Card';
import Notice from '../components/Notice';
import QueryFallback from '../components/QueryFallback';
import ScreenScrollView from '../components/ScreenScrollView';
import DecisionRecord from '../components/signOff/DecisionRecord';
import Fingerprint from '../components/signOff/Fingerprint';
import SignOffActions from '../components/signOff/SignOffActions';
import VersionHeading from '../components/signOff/VersionHeading';
import { useFile, useVersions } from '../hooks/useProof';
import { useRecords } from '../hooks/useRecords';
import { useThreads } from '../hooks/viewer/useThreads';
import type { ScreenProps } from '../navigation/types';

export default function SignOffScreen({
  navigation,
  route,
}: ScreenProps<'SignOff'>): ReactElement {
  const { fileId, versionId } = route.params;
  const { t } = useTranslation(['signOff', 'app']);
  const fileQuery = useFile(fileId);
  const versionsQuery = useVersions(fileId);
  const logQuery = useRecords(getDecisionsQuery(versionId));
  const { threads, unloadedQueries } = useThreads(versionId);
  const title = t('app:fileActions.signOff');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const file = fileQuery.data;
  const version = versionsQuery.data?.find(({ id }) => id === versionId);
  const log = logQuery.data;
  if (!file || !version?.sha256 || !log || unloadedQueries.length > 0) {
    return (
      <QueryFallback
        queries={[fileQuery, versionsQuery, logQuery, ...unloadedQueries]}
      />
    );
  }

  return (
    <ScreenScrollView>
      <Card>
        <VersionHeading version={version} />
        <Fingerprint sha256={version.sha256} />
      </Card>
      {file.latestVersionNo > version.number && (
        <Notice
          icon={History}
          color="warning"
          message={t('superseded', { number: file.latestVersionNo })}
        />
      )}
      <SignOffActions
        versionId={versionId}
        hasDecisions={log.length > 0}
        hasComments={threads.length > 0}
      />
      <DecisionRecord
        log={log}
        pageCount={version.pageCount}
        threads={threads}
      />
    </ScreenScrollView>
  );
}
