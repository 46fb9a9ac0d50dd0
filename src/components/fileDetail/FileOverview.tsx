import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProofFile } from '../../../core/records/proofs';
import { useSelectedVersion } from '../../hooks/files/useSelectedVersion';
import { usePages, useVersions } from '../../hooks/useProof';
import { getVersionStatus } from '../../utils/versionStatus';
import { commonStyles } from '../commonStyles';
import QueryFallback from '../QueryFallback';
import ScreenScrollView from '../ScreenScrollView';
import StatusChip from '../StatusChip';
import ProcessingStatus from '../upload/ProcessingStatus';
import RefusalNotices from '../upload/RefusalNotices';
import VersionPicker from '../VersionPicker';
import ArchivedNotice from './ArchivedNotice';
import FailedVersion from './FailedVersion';
import LinkSection from './LinkSection';
import ManageSection from './ManageSection';
import ReadyVersion from './ReadyVersion';
import ShareBar from './ShareBar';

interface FileOverviewProps {
  file: ProofFile;
  onFileDeleted: () => void;
}

export default function FileOverview({
  file,
  onFileDeleted,
}: FileOverviewProps): ReactElement {
  const versionsQuery = useVersions(file.id);
  const [version, selectVersion] = useSelectedVersion(versionsQuery.data);
  // Loads the pages in parallel with the versions.
  usePages(file.latestVersionId);
  const isShareable = file.latestVersionId !== null;

  if (!versionsQuery.data || !version) {
    return <QueryFallback queries={[versionsQuery]} />;
  }
  return (
    <>
      <ScreenScrollView>
        <RefusalNotices fileId={file.id} />
        {file.state === 'archived' && <ArchivedNotice fileId={file.id} />}
        <View
          testID="version-header"
          style={[commonStyles.wrappingRow, styles.versionHeader]}
        >
          <VersionPicker
            versions={versionsQuery.data}
            selectedVersion={version}
            onSelect={selectVersion}
          />
          <StatusChip status={getVersionStatus(version)} />
        </View>
        {version.renderState === 'processing' && (
          <ProcessingStatus version={version} />
        )}
        {version.renderState === 'failed' && (
          <FailedVersion
            file={file}
            version={version}
            onFileDeleted={onFileDeleted}
          />
        )}
        {version.renderState === 'ready' && (
          <ReadyVersion file={file} version={version} />
        )}
        {isShareable && <LinkSection file={file} />}
        <ManageSection file={file} onFileDeleted={onFileDeleted} />
      </ScreenScrollView>
      {isShareable && <ShareBar file={file} />}
    </>
  );
}

const styles = StyleSheet.create({
  versionHeader: { justifyContent: 'space-between' },
});
