import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Decision } from '../../../core/records/feedback';
import { describeEvidence } from '../../../core/signOff/describeEvidence';
import { spacing } from '../../../core/theme';
import { describeDecisionLog } from '../../../core/threads/descriptions';
import type { Thread } from '../../../core/threads/threads';
import AppText from '../AppText';
import Card from '../Card';
import { ICON_SIZE } from '../commonStyles';
import DecisionLogEntry from '../decisions/DecisionLogEntry';
import ListHeading from '../ListHeading';
import LabeledText from './LabeledText';

interface DecisionRecordProps {
  log: Decision[];
  pageCount: number;
  threads: Thread[];
}

export default function DecisionRecord({
  log,
  pageCount,
  threads,
}: DecisionRecordProps): ReactElement {
  const { t } = useTranslation('signOff');
  const { t: translateViewer } = useTranslation('viewer');

  return (
    <View>
      <ListHeading>{t('log.title')}</ListHeading>
      <View style={styles.entries}>
        {log.length === 0 && (
          <Card title={translateViewer('decisionLog.empty')}>
            <AppText color="textOnRaised">{t('log.emptyHint')}</AppText>
          </Card>
        )}
        {describeDecisionLog(translateViewer, log).map(line => (
          <Card key={line.entry.id}>
            <DecisionLogEntry line={line} />
            <View style={styles.evidence}>
              {describeEvidence(t, line.entry, pageCount, threads).map(item => (
                <LabeledText key={item.label} {...item} />
              ))}
            </View>
          </Card>
        ))}
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}
        >
          {t('log.footnote')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.md },
  evidence: { gap: spacing.sm, marginLeft: ICON_SIZE + spacing.md },
  footnote: { paddingHorizontal: spacing.lg },
});
