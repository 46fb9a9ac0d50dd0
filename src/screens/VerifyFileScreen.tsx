import FileSearch from 'lucide-react-native/icons/file-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyDigest } from '../../core/signOff/verifyDigest';
import Button from '../components/Button';
import Card from '../components/Card';
import DecisionLog from '../components/decisions/DecisionLog';
import EmptyState from '../components/EmptyState';
import ErrorText from '../components/ErrorText';
import Notice from '../components/Notice';
import QueryFallback from '../components/QueryFallback';
import ScreenScrollView from '../components/ScreenScrollView';
import VerificationResult from '../components/signOff/VerificationResult';
import VersionHeading from '../components/signOff/VersionHeading';
import { usePickedDigest } from '../hooks/signOff/usePickedDigest';
import { useIsOnline } from '../hooks/useIsOnline';
import { useFile, useVersions } from '../hooks/useProof';
import type { ScreenProps } from '../navigation/types';

export default function VerifyFileScreen({
  navigation,
  route,
}: ScreenProps<'VerifyFile'>): ReactElement {
  const { fileId } = route.params;
  const { t } = useTranslation(['signOff', 'app']);
  const isOnline = useIsOnline();
  const fileQuery = useFile(fileId);
  const versionsQuery = useVersions(fileId);
  const {
    data: picked,
    error,
    isPending,
    mutate: pickFile,
  } = usePickedDigest();
  const file = fileQuery.data;
  const title = file?.name ?? '';

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!file || !versionsQuery.data) {
    return <QueryFallback queries={[fileQuery, versionsQuery]} />;
  }
  if (!picked) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={FileSearch}
          title={t('app:fileActions.verify')}
          message={t('verify.introduction')}
        >
          <Button
            label={t('verify.pick')}
            isLoading={isPending}
            onPress={() => pickFile()}
          />
          <ErrorText error={error} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const verification = verifyDigest(picked.sha256, versionsQuery.data);
  return (
    <ScreenScrollView>
      <VerificationResult picked={picked} verification={verification} />
      {!isOnline && (
        <Notice icon={WifiOff} color="warning" message={t('verify.offline')} />
      )}
      {verification.matches.map(version => (
        <Card key={version.id}>
          <VersionHeading version={version} />
          <DecisionLog
            versionId={version.id}
            isSuperseded={version.number < file.latestVersionNo}
          />
          <Button
            label={t('verify.openRecord')}
            variant="secondary"
            onPress={() =>
              navigation.navigate('SignOff', { fileId, versionId: version.id })
            }
          />
        </Card>
      ))}
      <Button label={t('verify.pickAnother')} onPress={() => pickFile()} />
    </ScreenScrollView>
  );
}
