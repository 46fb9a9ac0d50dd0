import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decision } from '../../../core/records/feedback';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import DecisionLog from './DecisionLog';
import RecordDecisionSheet from './RecordDecisionSheet';
import SetAsideSheet from './SetAsideSheet';

interface DecisionCardProps {
  file: ProofFile;
  version: Version;
}

export default function DecisionCard({
  file,
  version,
}: DecisionCardProps): ReactElement {
  const { t } = useTranslation(['viewer', 'errors']);
  const isOnline = useIsOnline();
  // Captured on opening, so a version that arrives meanwhile never receives the decision.
  const [sheetVersion, setSheetVersion] = useState(version);
  const [rejection, setRejection] = useState<Decision | null>(null);
  const [openSheet, setOpenSheet] = useState<'record' | 'set-aside' | null>(
    null,
  );

  const isLatestVersion = version.id === file.latestVersionId;
  const isSuperseded = version.number < file.latestVersionNo;
  const isProcessing = file.status === 'processing';
  const canDecide = isOnline && isLatestVersion && !isProcessing;
  const sheetProps = {
    fileName: file.name,
    version: sheetVersion,
    onClose: () => setOpenSheet(null),
  };

  function openRecordSheet(): void {
    setSheetVersion(version);
    setOpenSheet('record');
  }

  function openSetAsideSheet(entry: Decision): void {
    setSheetVersion(version);
    setRejection(entry);
    setOpenSheet('set-aside');
  }

  return (
    <Card title={t('decisionLog.title')} testID="decision-card">
      <DecisionLog
        versionId={version.id}
        isSuperseded={isSuperseded}
        renderRejectionAction={entry => (
          <Button
            label={t('ownerDecision.setAside')}
            variant="plain"
            disabled={!canDecide}
            onPress={() => openSetAsideSheet(entry)}
          />
        )}
      />
      <Button
        label={t('ownerDecision.record')}
        variant="secondary"
        disabled={!canDecide}
        onPress={openRecordSheet}
      />
      {isLatestVersion && isProcessing && (
        <AppText variant="caption" color="textSecondary">
          {t('errors:version-processing')}
        </AppText>
      )}
      {isSuperseded && (
        <AppText variant="caption" color="textSecondary">
          {t('versions.readOnly')}
        </AppText>
      )}
      <RecordDecisionSheet isVisible={openSheet === 'record'} {...sheetProps} />
      {rejection && (
        <SetAsideSheet
          key={rejection.id}
          isVisible={openSheet === 'set-aside'}
          rejection={rejection}
          {...sheetProps}
        />
      )}
    </Card>
  );
}
