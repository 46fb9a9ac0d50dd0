import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Decision } from '../../../core/records/feedback';
import { colors } from '../../../core/theme';
import { describeDecisionLog } from '../../../core/threads/descriptions';
import { getDecisionsQuery } from '../../api/feedback';
import { useRecords } from '../../hooks/useRecords';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import DecisionLogEntry from './DecisionLogEntry';

interface DecisionLogProps {
  versionId: string;
  isSuperseded: boolean;
  /** Rendered under each standing rejection. */
  renderRejectionAction?: (rejection: Decision) => ReactNode;
}

export default function DecisionLog({
  versionId,
  isSuperseded,
  renderRejectionAction,
}: DecisionLogProps): ReactElement {
  const { t } = useTranslation('viewer');
  const {
    data: log,
    error,
    isPaused,
  } = useRecords(getDecisionsQuery(versionId));

  if (!log && (error || isPaused)) {
    return <ErrorText error={error ?? 'offline'} />;
  }
  if (!log) {
    return (
      <ActivityIndicator
        aria-label={t('loading', { ns: 'common' })}
        color={colors.textSecondary}
      />
    );
  }
  if (log.length === 0 && isSuperseded) {
    return (
      <AppText color="textOnRaised">{t('ownerDecision.noneMade')}</AppText>
    );
  }
  if (log.length === 0) {
    return (
      <View>
        <AppText color="textOnRaised">{t('decisionLog.empty')}</AppText>
        <AppText variant="label" color="textSecondary">
          {t('ownerDecision.emptyHint')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      {describeDecisionLog(t, log).map(line => (
        <DecisionLogEntry key={line.entry.id} line={line}>
          {line.isStanding &&
            line.entry.action === 'rejected' &&
            renderRejectionAction?.(line.entry)}
        </DecisionLogEntry>
      ))}
    </>
  );
}
